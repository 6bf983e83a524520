import type { Characteristic, CharacteristicValue } from '@/domain/home/types';
import { isReadable, isWritable } from '@/domain/value/permissions';

import { ENUM_VALUE_NAMES } from './enumValueNames';

const BINARY_FORMATS = ['data', 'tlv8'];
const MAX_DECIMAL_COUNT = 4;
const UNIT_SYMBOLS = new Map([
  ['arcdegrees', '°'],
  ['celsius', ' °C'],
  ['percentage', '%'],
  ['seconds', ' s'],
]);

/** Control characters, and the bidirectional overrides that would reorder the adjacent text. */
const UNPRINTABLE_PATTERN = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]+/g;

export type ValueDescription =
  | { type: 'writeOnly' | 'notReadable' | 'unknown' | 'empty' }
  /** `text` is complete. A `binary` value is in the encoding that the platform delivered. */
  | { type: 'binary' | 'text'; text: string };

/** Text from an accessory, as one printable line. */
export function sanitizeText(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

export function formatDecimal(value: number): string {
  return String(Number(value.toFixed(MAX_DECIMAL_COUNT)));
}

function formatNumber({ type, unit }: Characteristic, value: number): string {
  const enumName = ENUM_VALUE_NAMES[type]?.[value];
  if (enumName) return `${value} (${enumName})`;
  const unitSuffix = unit ? (UNIT_SYMBOLS.get(unit) ?? ` ${sanitizeText(unit)}`) : '';
  return formatDecimal(value) + unitSuffix;
}

/** Describes `value` as the accessory reported it, with no clamping or unit conversion. */
export function describeValue(
  characteristic: Characteristic,
  value: CharacteristicValue,
): ValueDescription {
  if (!isReadable(characteristic)) {
    return { type: isWritable(characteristic) ? 'writeOnly' : 'notReadable' };
  }
  if (typeof value === 'boolean') return { type: 'text', text: String(value) };
  if (typeof value === 'string') {
    const text = sanitizeText(value);
    if (text === '') return { type: 'empty' };
    return { type: BINARY_FORMATS.includes(characteristic.format) ? 'binary' : 'text', text };
  }
  return value !== null && Number.isFinite(value)
    ? { type: 'text', text: formatNumber(characteristic, value) }
    : { type: 'unknown' };
}
