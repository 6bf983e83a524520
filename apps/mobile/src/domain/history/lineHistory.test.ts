import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { buildLineHistory, MAX_LINE_POINTS } from './lineHistory';
import type { Reading } from './types';

const DAY_SPAN = { startMs: 0, endMs: DAY_MS };
const MONTH_SPAN = { startMs: 0, endMs: 30 * DAY_MS };

function buildReadings(values: number[], intervalMs: number, startMs = 0): Reading[] {
  return values.map((value, index) => ({ timeMs: startMs + index * intervalMs, value }));
}

test('returns null when every reading precedes the span', () => {
  expect(buildLineHistory([{ timeMs: -MINUTE_MS, value: 20 }], DAY_SPAN)).toBeNull();
});

test('breaks the line where nothing was recorded', () => {
  const morning = buildReadings([20, 21], 15 * MINUTE_MS, 8 * HOUR_MS);
  const evening = [{ timeMs: 20 * HOUR_MS, value: 19 }];

  expect(buildLineHistory([...morning, ...evening], DAY_SPAN)?.segments).toEqual([
    morning,
    evening,
  ]);
});

test('breaks the line at one missed sample', () => {
  const history = buildLineHistory(buildReadings([20, 21], 30 * MINUTE_MS), DAY_SPAN);

  expect(history?.segments).toHaveLength(2);
});

test('computes statistics from a single reading at the end of the span', () => {
  const history = buildLineHistory([{ timeMs: DAY_MS, value: -16.7 }], DAY_SPAN);

  expect(history?.statistics).toEqual({ min: -16.7, max: -16.7, average: -16.7 });
});

test('a burst of readings counts in the average only for its duration', () => {
  const burst = buildReadings(Array<number>(60).fill(40), SECOND_MS, 9 * MINUTE_MS);
  const readings = [{ timeMs: 0, value: 20 }, ...burst];

  const history = buildLineHistory(readings, { startMs: 0, endMs: 10 * MINUTE_MS });

  expect(history?.statistics.average).toBeCloseTo(22);
});

test('the reading before a gap does not count for the whole gap', () => {
  const history = buildLineHistory(buildReadings([10, 20], 12 * HOUR_MS, HOUR_MS), DAY_SPAN);

  expect(history?.statistics.average).toBeCloseTo(15);
});

test('the recorded duration excludes gaps', () => {
  const readings = [
    ...buildReadings([20, 20, 20, 20], 15 * MINUTE_MS),
    ...buildReadings([20, 20, 20, 20], 15 * MINUTE_MS, 12 * HOUR_MS),
  ];

  expect(buildLineHistory(readings, DAY_SPAN)?.recordedMs).toBe(2 * HOUR_MS);
});

test('the recorded duration starts with the span when a reading just precedes it', () => {
  const readings = buildReadings(Array<number>(97).fill(20), 15 * MINUTE_MS, -10 * MINUTE_MS);

  expect(buildLineHistory(readings, DAY_SPAN)?.recordedMs).toBe(DAY_MS);
});

test('downsampling does not introduce gaps', () => {
  const values = Array.from({ length: 2_880 }, (_, index) => Math.sin(index / 15));

  const history = buildLineHistory(buildReadings(values, 15 * MINUTE_MS), MONTH_SPAN);

  expect(history?.segments).toHaveLength(1);
});

describe('a month of arbitrary readings', () => {
  const readingsArbitrary = fc
    .array(
      fc.record({
        timeMs: fc.integer({ min: 0, max: MONTH_SPAN.endMs }),
        value: fc.integer({ min: -500, max: 500 }),
      }),
      { minLength: 1, maxLength: 3_000, size: 'max' },
    )
    .map((readings) => readings.sort((first, second) => first.timeMs - second.timeMs));
  const parameters = { seed: 5, numRuns: 25 };

  function getDrawnValues(readings: Reading[]): number[] {
    const segments = buildLineHistory(readings, MONTH_SPAN)?.segments ?? [];
    return segments.flat().map(({ value }) => value);
  }

  test('is drawn with a bounded number of points', () => {
    const property = fc.property(readingsArbitrary, (readings) => {
      expect(getDrawnValues(readings).length).toBeLessThanOrEqual(MAX_LINE_POINTS);
    });
    fc.assert(property, parameters);
  });

  test('is drawn with its extremes', () => {
    const property = fc.property(readingsArbitrary, (readings) => {
      const values = readings.map(({ value }) => value);
      expect(getDrawnValues(readings)).toEqual(
        expect.arrayContaining([Math.min(...values), Math.max(...values)]),
      );
    });
    fc.assert(property, parameters);
  });
});
