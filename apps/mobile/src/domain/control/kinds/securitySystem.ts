import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { SecurityState } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState } from '../types';

const STATES: Record<number, ControlState> = {
  [SecurityState.home]: { status: 'armedHome', isActive: true },
  [SecurityState.away]: { status: 'armedAway', isActive: true },
  [SecurityState.night]: { status: 'armedNight', isActive: true },
  [SecurityState.disarmed]: { status: 'disarmed', isActive: false },
  [SecurityState.triggered]: { status: 'triggered', isActive: true },
};

function getState({ characteristics, serviceId }: Control, values: ValueSource): ControlState {
  const current = readNumber(values, characteristics.current);
  const target = readNumber(values, characteristics.target);
  if (values.isMoving(serviceId) && target !== current) {
    return target === SecurityState.disarmed
      ? { status: 'disarming', isActive: false }
      : { status: 'arming', isActive: true };
  }
  return STATES[current ?? -1] ?? { status: 'unknown', isActive: false };
}

export const securitySystemDefinition: ControlDefinition = {
  category: 'other',
  serviceTypes: [ServiceType.securitySystem],
  characteristicTypes: {
    current: [Type.securitySystemCurrentState],
    target: [Type.securitySystemTargetState],
  },
  requiredRole: 'target',
  getState,
  getSceneRoles: () => ['target'],
  travelTimeoutMs: 60_000,
};
