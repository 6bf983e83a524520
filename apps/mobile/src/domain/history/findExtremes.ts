import type { Reading } from './types';

/** The lowest and the highest reading, in order of time and without repetition. */
export function findExtremes(readings: Reading[]): Reading[] {
  let [lowest] = readings;
  let highest = lowest;
  if (!lowest || !highest) return [];
  for (const reading of readings) {
    if (reading.value < lowest.value) lowest = reading;
    if (reading.value > highest.value) highest = reading;
  }
  if (lowest === highest) return [lowest];
  return lowest.timeMs <= highest.timeMs ? [lowest, highest] : [highest, lowest];
}
