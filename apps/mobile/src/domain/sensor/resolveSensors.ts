import type { Accessory, Characteristic } from '@/domain/home/types';
import { isReadable } from '@/domain/value/permissions';
import { readNumber, type ValueSource } from '@/domain/value/ValueSource';

import { SENSOR_DEFINITIONS, SENSOR_KINDS, type SensorKind } from './sensorKinds';

/** One series of readings, identified by `characteristic.id`. */
export interface Sensor {
  kind: SensorKind;
  characteristic: Characteristic;
  accessoryId: string;
}

const KINDS_BY_TYPE = new Map<string, SensorKind>(
  SENSOR_KINDS.map((kind) => [SENSOR_DEFINITIONS[kind].characteristicType, kind]),
);

const UNKNOWN_AIR_QUALITY = 0;

/** Finds readings by characteristic type in any service, in the priority order of their kinds. */
export function resolveSensors(accessory: Accessory): Sensor[] {
  return accessory.services
    .flatMap((service) => service.characteristics)
    .flatMap((characteristic) => {
      const kind = KINDS_BY_TYPE.get(characteristic.type);
      return kind && isReadable(characteristic)
        ? [{ kind, characteristic, accessoryId: accessory.id }]
        : [];
    })
    .sort((first, second) => SENSOR_KINDS.indexOf(first.kind) - SENSOR_KINDS.indexOf(second.kind));
}

/** Null when the reading is unknown. */
export function readSensor(values: ValueSource, sensor: Sensor): number | null {
  const value = readNumber(values, sensor.characteristic);
  return sensor.kind === 'airQuality' && value === UNKNOWN_AIR_QUALITY ? null : value;
}
