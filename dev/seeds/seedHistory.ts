import { resolveSensors } from '@/domain/sensor/resolveSensors';

import type { FixtureName } from '../fixtures/fixtures';
import type { SeedContext } from './SeedContext';
import { simulateReadings } from './simulateReadings';
import { storeReadings } from './storeReadings';

/** A sensor's day takes about 1 KB, and a browser stores about 5 MB for all fixtures. */
const DAY_COUNTS: Partial<Record<FixtureName, number>> = {
  default: 30,
  'all-kinds': 2,
  'free-tier': 2,
  'long-names': 2,
};

/** Has no history, like a sensor that was added today. */
const NEW_ACCESSORY_ID = 'leak-sensor';

export async function seedHistory({
  fixtureName,
  homes,
  dependencies,
}: SeedContext): Promise<void> {
  const dayCount = DAY_COUNTS[fixtureName];
  if (dayCount === undefined) return;
  const nowMs = Date.now();
  const sensors = homes
    .flatMap((home) => home.accessories)
    .filter(({ id }) => id !== NEW_ACCESSORY_ID)
    .flatMap(resolveSensors)
    .filter(({ characteristic }) => characteristic.value !== null);
  for (const sensor of sensors) {
    const readings = simulateReadings(sensor, dayCount, nowMs);
    await storeReadings(dependencies.keyValueStorage, sensor.characteristic.id, readings);
  }
}
