import type { Characteristic, CharacteristicValue } from '@/domain/home/types';

import type { CharacteristicPayload, NumberPayload, ValuePayload } from './payloads';

const STANDARD_TYPE_PATTERN = /^0*([0-9A-F]+)-0000-1000-8000-0026BB765291$/;

/** Gives the short id of a standard HAP type, and the upper-case UUID of a vendor type. */
export function convertTypeId(uuid: string): string {
  return uuid.toUpperCase().replace(STANDARD_TYPE_PATTERN, '$1');
}

function isFiniteNumber(payload: NumberPayload | undefined): payload is number {
  return typeof payload === 'number';
}

function convertNumber(payload: NumberPayload | undefined): number | null {
  return isFiniteNumber(payload) ? payload : null;
}

export function convertValue({ format, number, text }: ValuePayload): CharacteristicValue {
  if (format === 'bool') {
    return isFiniteNumber(number) ? number !== 0 : null;
  }
  return text ?? convertNumber(number);
}

export function convertCharacteristic(
  payload: CharacteristicPayload,
  serviceId: string,
): Characteristic {
  const step = convertNumber(payload.step);
  const validValues = payload.validValues?.filter(isFiniteNumber) ?? [];
  return {
    id: payload.id,
    serviceId,
    type: convertTypeId(payload.type),
    description: payload.description ?? null,
    value: convertValue(payload.value),
    format: payload.value.format ?? 'unknown',
    min: convertNumber(payload.minimum),
    max: convertNumber(payload.maximum),
    step: step !== null && step > 0 ? step : null,
    validValues: validValues.length > 0 ? validValues : null,
    unit: payload.units ?? null,
    permissions: payload.properties.map((name) => name.replace('HMCharacteristicProperty', '')),
  };
}
