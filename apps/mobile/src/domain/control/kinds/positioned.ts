import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { POSITION_TOLERANCE } from '@/domain/value/isValueMatch';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState } from '../types';

function getState({ characteristics, serviceId }: Control, values: ValueSource): ControlState {
  if (readBoolean(values, characteristics.obstruction)) {
    return { status: 'obstructed', isActive: true };
  }
  const target = readNumber(values, characteristics.target);
  const position = readNumber(values, characteristics.current ?? characteristics.target);
  if (position === null) return { status: 'unknown', isActive: false };

  if (values.isMoving(serviceId) && target !== null && target !== position) {
    return { status: target > position ? 'opening' : 'closing', isActive: target > 0 };
  }
  if (position === 0) return { status: 'closed', isActive: false };
  return { status: 'open', isActive: position > POSITION_TOLERANCE, level: position };
}

function definePositionedControl(serviceType: string): ControlDefinition {
  return {
    category: 'blind',
    serviceTypes: [serviceType],
    characteristicTypes: {
      current: [Type.currentPosition],
      target: [Type.targetPosition],
      tilt: [Type.targetHorizontalTiltAngle, Type.targetVerticalTiltAngle],
      obstruction: [Type.obstructionDetected],
    },
    requiredRole: 'target',
    getState,
    getSceneRoles: () => ['target', 'tilt'],
    toggle: { role: 'target', activeValue: 100, inactiveValue: 0 },
    travelTimeoutMs: 45_000,
  };
}

export const blindDefinition = definePositionedControl(ServiceType.windowCovering);
export const windowDefinition = definePositionedControl(ServiceType.window);
export const doorDefinition = definePositionedControl(ServiceType.door);
