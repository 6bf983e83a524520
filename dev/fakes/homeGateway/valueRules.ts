import { HomeError } from '@/domain/home/HomeError';
import type { Characteristic, CharacteristicValue, TargetValue } from '@/domain/home/types';

const INTEGER_FORMATS = ['int', 'uint8', 'uint16', 'uint32', 'uint64'];
const NON_NUMERIC_FORMATS = ['string', 'data', 'tlv8'];

/** Applies the gateway's contract: "bool" is a boolean, and a non-finite number is null. */
export function coerceValue(format: string, value: CharacteristicValue): CharacteristicValue {
  if (typeof value !== 'number') return value;
  if (!Number.isFinite(value)) return null;
  return format === 'bool' ? value !== 0 : value;
}

function findViolation(characteristic: Characteristic, value: TargetValue): string | null {
  const { format, min, max, validValues, permissions } = characteristic;
  if (!permissions.includes('write')) return 'the characteristic is read-only';
  if (format === 'bool') return typeof value === 'boolean' ? null : 'expected a boolean';
  if (typeof value === 'boolean') return format === 'unknown' ? null : 'expected a number';
  if (NON_NUMERIC_FORMATS.includes(format)) return `the format is ${format}`;
  if (!Number.isFinite(value)) return 'expected a finite number';
  if (INTEGER_FORMATS.includes(format) && !Number.isInteger(value)) return 'expected an integer';
  if (min !== null && value < min) return `the minimum is ${min}`;
  if (max !== null && value > max) return `the maximum is ${max}`;
  if (validValues && !validValues.includes(value)) return `expected one of ${validValues.join()}`;
  return null;
}

export function assertValidWrite(characteristic: Characteristic, value: TargetValue): void {
  const violation = findViolation(characteristic, value);
  if (violation !== null) {
    const message = `Cannot write ${value} to "${characteristic.id}": ${violation}.`;
    throw new HomeError('invalidValue', message);
  }
}

export function assertPermission(characteristic: Characteristic, permission: string): void {
  if (!characteristic.permissions.includes(permission)) {
    const message = `"${characteristic.id}" lacks the permission "${permission}".`;
    throw new HomeError('notPermitted', message);
  }
}
