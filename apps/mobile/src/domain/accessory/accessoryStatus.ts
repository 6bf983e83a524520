import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { ChargingState } from '@/domain/hap/enumValues';
import type { Accessory, Characteristic } from '@/domain/home/types';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

/** Characteristics that describe an accessory's upkeep. They can be in any of its services. */
export const UPKEEP_TYPES: string[] = [
  Type.batteryLevel,
  Type.chargingState,
  Type.statusLowBattery,
  Type.filterChangeIndication,
  Type.filterLifeLevel,
];

export interface BatteryStatus {
  /** Percent. */
  level: number | null;
  isLow: boolean;
  isCharging: boolean;
}

export interface FilterStatus {
  /** Percent of the filter's life that remains. */
  level: number | null;
  needsChange: boolean;
}

export function findCharacteristicsOfType(accessory: Accessory, type: string): Characteristic[] {
  return accessory.services.flatMap((service) =>
    service.characteristics.filter((characteristic) => characteristic.type === type),
  );
}

/** Null for an accessory with no battery. */
export function getBatteryStatus(accessory: Accessory, values: ValueSource): BatteryStatus | null {
  const [level] = findCharacteristicsOfType(accessory, Type.batteryLevel);
  const [chargingState] = findCharacteristicsOfType(accessory, Type.chargingState);
  const lowFlags = findCharacteristicsOfType(accessory, Type.statusLowBattery);
  if (!level && lowFlags.length === 0) return null;
  return {
    level: readNumber(values, level),
    isLow: lowFlags.some((flag) => readBoolean(values, flag)),
    isCharging: readNumber(values, chargingState) === ChargingState.charging,
  };
}

/** Null for an accessory with no filter. */
export function getFilterStatus(accessory: Accessory, values: ValueSource): FilterStatus | null {
  const [level] = findCharacteristicsOfType(accessory, Type.filterLifeLevel);
  const changeFlags = findCharacteristicsOfType(accessory, Type.filterChangeIndication);
  if (!level && changeFlags.length === 0) return null;
  return {
    level: readNumber(values, level),
    needsChange: changeFlags.some((flag) => readBoolean(values, flag)),
  };
}
