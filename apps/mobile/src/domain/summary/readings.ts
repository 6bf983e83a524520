import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';
import { foldText } from '@/domain/name/names';
import { readSensor, type Sensor } from '@/domain/sensor/resolveSensors';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import type { HomeValueSource } from '@/domain/value/ValueSource';

/** The platform does not say where a sensor is, so this goes by the words in its names. */
const NON_LIVING_SPACE_PATTERN =
  /\b(outside|outdoors?|exterior|weather|garden|yard|backyard|patio|balcony|terrace|porch|pool|shed|greenhouse|garage|attic|cellar|fridge|freezer)\b/;

export function getSensors(index: HomeIndex, accessories: Accessory[]): Sensor[] {
  return accessories.flatMap((accessory) => index.sensorsByAccessoryId.get(accessory.id) ?? []);
}

export function isInLivingSpace(index: HomeIndex, accessory: Accessory): boolean {
  const roomName = index.roomsById.get(accessory.roomId)?.name ?? '';
  return !NON_LIVING_SPACE_PATTERN.test(foldText(`${roomName} ${accessory.name}`));
}

export function filterSensorsByKind(sensors: Sensor[], kind: SensorKind): Sensor[] {
  return sensors.filter((sensor) => sensor.kind === kind);
}

export interface SensorReading {
  characteristicId: string;
  value: number;
}

/** The reading of the first of `sensors` that responds and has a known value. */
export function findFirstReading(sensors: Sensor[], values: HomeValueSource): SensorReading | null {
  for (const sensor of sensors) {
    const value = values.isResponding(sensor.accessoryId) ? readSensor(values, sensor) : null;
    if (value !== null) return { characteristicId: sensor.characteristic.id, value };
  }
  return null;
}
