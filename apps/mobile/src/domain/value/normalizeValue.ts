import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import type { Characteristic, TargetValue } from '@/domain/home/types';

import {
  clampValue,
  findNearestValue,
  getEnumValues,
  getValueRange,
  type ValueRange,
} from './valueRange';

/** Removes binary floating-point error, as in 22.700000000000003. */
const DECIMAL_PLACES = 6;

function snapToStep(value: number, { min, step }: ValueRange): number {
  if (step === null) return value;
  const origin = Number.isFinite(min) ? min : 0;
  return Number((origin + Math.round((value - origin) / step) * step).toFixed(DECIMAL_PLACES));
}

/**
 * Returns the nearest value that `characteristic` accepts, or null if `value` must be refused.
 * An enumerated value is never clamped: the next security mode after "night" is "disarm".
 */
export function normalizeValue(
  characteristic: Characteristic,
  value: TargetValue,
): TargetValue | null {
  const numericValue = Number(value);
  if (!Number.isFinite(numericValue)) return null;
  if (characteristic.format === 'bool' || characteristic.type === CharacteristicType.on) {
    return numericValue !== 0;
  }

  const enumValues = getEnumValues(characteristic);
  if (enumValues) return enumValues.includes(numericValue) ? numericValue : null;

  // A continuous characteristic can list its values too, as a blind with only 0 and 100 does.
  const listedValue = findNearestValue(characteristic.validValues ?? [], numericValue);
  if (listedValue !== undefined) return listedValue;

  const range = getValueRange(characteristic);
  const snappedValue = snapToStep(numericValue, range);
  return characteristic.format.includes('int')
    ? clampValue(Math.round(snappedValue), Math.ceil(range.min), Math.floor(range.max))
    : clampValue(snappedValue, range.min, range.max);
}
