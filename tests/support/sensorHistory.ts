import type { ChartRange } from '@/domain/history/chartRanges';
import type { SensorHistory } from '@/store/history/createHistoryStore';

import { buildHome, buildSensor } from '../../dev/builders';
import {
  createFakeStoreDependencies,
  type FakeStoreDependencies,
} from '../../dev/fakes/createFakeStoreDependencies';
import type { RunningStores } from './startAppStores';

export const THERMOMETER_ID = 'thermometer.temperatureSensor.currentTemperature';

/** A home whose only accessory, "Thermometer", reads 20 °C. */
export function createThermometerFakes(): FakeStoreDependencies {
  const thermometer = buildSensor('Thermometer', 'temperatureSensor', { currentTemperature: 20 });
  return createFakeStoreDependencies({ homes: [buildHome({ rooms: { Room: [thermometer] } })] });
}

export function readSensorHistory(
  { stores }: RunningStores,
  characteristicId: string,
  range: ChartRange = 'day',
): Promise<SensorHistory | null> {
  const sensor = stores.home.getIndex().sensorsByCharacteristicId.get(characteristicId);
  if (!sensor) throw new Error(`No sensor has the characteristicId "${characteristicId}"`);
  return stores.history.readHistory(sensor, range);
}

/** The values of each segment of the sensor's line. */
export async function readLineValues(
  app: RunningStores,
  characteristicId: string = THERMOMETER_ID,
  range: ChartRange = 'day',
): Promise<number[][]> {
  const history = await readSensorHistory(app, characteristicId, range);
  const segments = history?.type === 'line' ? history.segments : [];
  return segments.map((segment) => segment.map(({ value }) => value));
}
