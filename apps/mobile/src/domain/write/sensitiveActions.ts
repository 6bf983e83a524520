import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { DoorState, LockState, SecurityState } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { CharacteristicWrite } from '@/domain/home/types';

/** A write that makes the home less secure, and so needs the user's confirmation. */
export interface SensitiveAction {
  verb: 'unlock' | 'open' | 'disarm';
  accessoryId: string;
  serviceId: string;
}

function getVerb(
  serviceType: string,
  characteristicType: string,
  value: number,
): SensitiveAction['verb'] | null {
  switch (characteristicType) {
    case Type.lockTargetState:
      return value === LockState.secured ? null : 'unlock';
    case Type.targetDoorState:
      return value === DoorState.closed ? null : 'open';
    case Type.targetPosition:
      return serviceType === ServiceType.door && value > 0 ? 'open' : null;
    case Type.securitySystemTargetState:
      return value === SecurityState.disarmed ? 'disarm' : null;
    default:
      return null;
  }
}

export function findSensitiveActions(
  index: HomeIndex,
  writes: CharacteristicWrite[],
): SensitiveAction[] {
  return writes.flatMap(({ characteristicId, value }) => {
    const location = locateCharacteristic(index, characteristicId);
    if (!location) return [];
    const { service, characteristic, accessoryId } = location;
    const verb = getVerb(service.type, characteristic.type, Number(value));
    return verb ? [{ verb, accessoryId, serviceId: service.id }] : [];
  });
}
