import type { Characteristic } from '@/domain/home/types';

import { describeValue, truncateText } from './describeValue';

function buildCharacteristic(overrides: Partial<Characteristic> = {}): Characteristic {
  return {
    id: 'characteristic',
    serviceId: 'service',
    type: 'E863F10D-079E-48FF-8F27-9C2605A29F52',
    description: null,
    value: null,
    format: 'float',
    min: null,
    max: null,
    step: null,
    validValues: null,
    unit: null,
    permissions: ['read'],
    ...overrides,
  };
}

test.each([null, NaN, Infinity])('describes %s as unknown', (value) => {
  expect(describeValue(buildCharacteristic(), value)).toEqual({ type: 'unknown' });
});

test('rounds a float and appends the symbol of its unit', () => {
  const description = describeValue(buildCharacteristic({ unit: 'celsius' }), 22.77191162109375);
  expect(description).toEqual({ type: 'text', text: '22.7719 °C' });
});

test('appends a vendor unit unchanged', () => {
  const description = describeValue(buildCharacteristic({ unit: 'kWh' }), 3);
  expect(description).toEqual({ type: 'text', text: '3 kWh' });
});

test('names a standard enumerated value', () => {
  const description = describeValue(buildCharacteristic({ type: '1D' }), 2);
  expect(description).toEqual({ type: 'text', text: '2 (jammed)' });
});

test('shows an enumerated value outside the standard as a number', () => {
  const description = describeValue(buildCharacteristic({ type: '135' }), 3);
  expect(description).toEqual({ type: 'text', text: '3' });
});

test('does not show a value of a write-only characteristic', () => {
  const description = describeValue(buildCharacteristic({ permissions: ['write'] }), true);
  expect(description).toEqual({ type: 'writeOnly' });
});

test('marks a tlv8 value as binary', () => {
  const description = describeValue(buildCharacteristic({ format: 'tlv8' }), 'AQEA');
  expect(description).toEqual({ type: 'binary', text: 'AQEA' });
});

test('replaces control characters in text', () => {
  const description = describeValue(buildCharacteristic({ format: 'string' }), 'a\n\u202eb\u0000');
  expect(description).toEqual({ type: 'text', text: 'a b' });
});

test('truncates text without splitting a surrogate pair', () => {
  expect(truncateText('a𝄞b', 2)).toBe('a𝄞…');
});
