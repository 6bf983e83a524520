import type { Characteristic, CharacteristicValue } from '@/domain/home/types';

/** Where rules read values from: the live home, or a draft such as a scene's targets. */
export interface ValueSource {
  getValue(characteristicId: string): CharacteristicValue;
  /** Whether a motor or a bolt of the service is on its way to its target. */
  isMoving(serviceId: string): boolean;
}

/** The values of a real home, whose accessories can stop answering. */
export interface HomeValueSource extends ValueSource {
  isResponding(accessoryId: string): boolean;
}

/** A boolean reads as 0 or 1. Null when the characteristic is absent or its value is unknown. */
export function readNumber(
  values: ValueSource,
  characteristic: Characteristic | undefined,
): number | null {
  const value = characteristic ? values.getValue(characteristic.id) : null;
  if (typeof value === 'boolean') return value ? 1 : 0;
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function readBoolean(
  values: ValueSource,
  characteristic: Characteristic | undefined,
): boolean | null {
  const value = readNumber(values, characteristic);
  return value === null ? null : value !== 0;
}
