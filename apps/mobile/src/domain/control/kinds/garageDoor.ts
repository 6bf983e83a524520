import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { DoorState } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState } from '../types';

const STATES: Record<number, ControlState> = {
  [DoorState.open]: { status: 'open', isActive: true },
  [DoorState.closed]: { status: 'closed', isActive: false },
  [DoorState.opening]: { status: 'opening', isActive: true },
  [DoorState.closing]: { status: 'closing', isActive: false },
  [DoorState.stopped]: { status: 'stopped', isActive: true },
};

function getDoorState({ characteristics, serviceId }: Control, values: ValueSource): number | null {
  const current = readNumber(values, characteristics.current);
  const target = readNumber(values, characteristics.target);
  if (!values.isMoving(serviceId) || target === current) return current;
  return target === DoorState.open ? DoorState.opening : DoorState.closing;
}

function getState(control: Control, values: ValueSource): ControlState {
  if (readBoolean(values, control.characteristics.obstruction)) {
    return { status: 'obstructed', isActive: true };
  }
  return STATES[getDoorState(control, values) ?? -1] ?? { status: 'unknown', isActive: false };
}

export const garageDoorDefinition: ControlDefinition = {
  category: 'other',
  serviceTypes: [ServiceType.garageDoorOpener],
  characteristicTypes: {
    current: [Type.currentDoorState],
    target: [Type.targetDoorState],
    obstruction: [Type.obstructionDetected],
  },
  requiredRole: 'target',
  getState,
  getSceneRoles: () => ['target'],
  toggle: {
    role: 'target',
    activeValue: DoorState.open,
    inactiveValue: DoorState.closed,
    activatingStatuses: ['closed', 'closing'],
  },
  travelTimeoutMs: 45_000,
};
