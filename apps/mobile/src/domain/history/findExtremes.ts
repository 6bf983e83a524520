import type { Reading } from './types';

/** The lowest and the highest reading, in the order of `readings` and without repetition. */
export function findExtremes<Item extends Reading>(readings: Item[]): Item[] {
  let [lowest] = readings;
  let highest = lowest;
  if (!lowest || !highest) return [];
  for (const reading of readings) {
    if (reading.value < lowest.value) lowest = reading;
    if (reading.value > highest.value) highest = reading;
  }
  return readings.filter((reading) => reading === lowest || reading === highest);
}
