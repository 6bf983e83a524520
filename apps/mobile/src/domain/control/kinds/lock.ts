import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { LockState } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState } from '../types';

function getState({ characteristics, serviceId }: Control, values: ValueSource): ControlState {
  const current = readNumber(values, characteristics.current);
  const target = readNumber(values, characteristics.target);
  // A lock that was turned by hand also differs from its target, but is not moving.
  if (values.isMoving(serviceId) && target !== current) {
    return target === LockState.secured
      ? { status: 'locking', isActive: false }
      : { status: 'unlocking', isActive: true };
  }
  switch (current) {
    case LockState.secured:
      return { status: 'locked', isActive: false };
    case LockState.unsecured:
      return { status: 'unlocked', isActive: true };
    case LockState.jammed:
      return { status: 'jammed', isActive: true };
    default:
      return { status: 'unknown', isActive: false };
  }
}

export const lockDefinition: ControlDefinition = {
  category: 'lock',
  serviceTypes: [ServiceType.lockMechanism],
  characteristicTypes: { current: [Type.lockCurrentState], target: [Type.lockTargetState] },
  requiredRole: 'target',
  getState,
  getSceneRoles: () => ['target'],
  toggle: {
    role: 'target',
    activeValue: LockState.unsecured,
    inactiveValue: LockState.secured,
    activatingStatuses: ['locked', 'locking'],
  },
  travelTimeoutMs: 15_000,
};
