import * as v from 'valibot';

import { groupBy } from '@/domain/collection/groupBy';

import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations';
import { findExtremes } from './findExtremes';
import type { Reading } from './types';

export const MAX_PARTITION_READINGS = 1_440;

/** 288 intervals of 4 readings each stay below `MAX_PARTITION_READINGS`. */
const COMPACTION_INTERVAL_MS = 5 * MINUTE_MS;
const FORMAT_VERSION = 1;
const KEY_PATTERN = /^history:(.+):(\d+)$/;

/** The readings of one series on one UTC day. */
export interface PartitionId {
  seriesId: string;
  /** Days since the Unix epoch. */
  dayNumber: number;
}

// `v.array` allocates a result for each element, which would dominate the loading of a chart.
const finiteNumbersSchema = v.custom<number[]>(
  (input) => Array.isArray(input) && input.every(Number.isFinite),
);

const partitionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    data: v.pipe(
      v.object({ seconds: finiteNumbersSchema, values: finiteNumbersSchema }),
      v.check(({ seconds, values }) => seconds.length === values.length),
    ),
  }),
);

export function getDayNumber(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function formatPartitionKey({ seriesId, dayNumber }: PartitionId): string {
  return `history:${seriesId}:${dayNumber}`;
}

/** Null when `key` belongs to other stored data. */
export function parsePartitionKey(key: string): PartitionId | null {
  const [, seriesId, dayNumber] = KEY_PATTERN.exec(key) ?? [];
  return seriesId === undefined ? null : { seriesId, dayNumber: Number(dayNumber) };
}

/** Times are truncated to the second. */
export function serializePartition(dayNumber: number, readings: Reading[]): string {
  const seconds = readings.map(({ timeMs }) =>
    Math.floor((timeMs - dayNumber * DAY_MS) / SECOND_MS),
  );
  const values = readings.map(({ value }) => value);
  return JSON.stringify({ version: FORMAT_VERSION, data: { seconds, values } });
}

/** Null when `text` is damaged or has another format version. */
export function parsePartition(dayNumber: number, text: string): Reading[] | null {
  const result = v.safeParse(partitionSchema, text);
  if (!result.success) return null;
  const { seconds, values } = result.output.data;
  return values.map((value, index) => ({
    timeMs: dayNumber * DAY_MS + (seconds[index] ?? 0) * SECOND_MS,
    value,
  }));
}

/** Keeps the first, lowest, highest and last reading of each interval. `readings` are sorted. */
export function compactReadings(readings: Reading[]): Reading[] {
  const intervals = groupBy(readings, ({ timeMs }) => Math.floor(timeMs / COMPACTION_INTERVAL_MS));
  return [...intervals.values()].flatMap((interval) => {
    const extremes = findExtremes(interval);
    return interval.filter(
      (reading, index) =>
        index === 0 || index === interval.length - 1 || extremes.includes(reading),
    );
  });
}

/**
 * Sorts by time, since the device clock can move backward. Equal times keep their order.
 * `storedReadings` are sorted.
 */
export function mergeReadings(storedReadings: Reading[], newReadings: Reading[]): Reading[] {
  const compareTimes = (first: Reading, second: Reading): number => first.timeMs - second.timeMs;
  const sortedNewReadings = [...newReadings].sort(compareTimes);
  const readings = storedReadings.concat(sortedNewReadings);
  const lastStoredTimeMs = storedReadings[storedReadings.length - 1]?.timeMs ?? -Infinity;
  const isSorted = lastStoredTimeMs <= (sortedNewReadings[0]?.timeMs ?? Infinity);
  return isSorted ? readings : readings.sort(compareTimes);
}

/** The contents of a partition after an append: at most `MAX_PARTITION_READINGS` readings. */
export function appendToPartition(storedReadings: Reading[], newReadings: Reading[]): Reading[] {
  const readings = mergeReadings(storedReadings, newReadings);
  return readings.length > MAX_PARTITION_READINGS ? compactReadings(readings) : readings;
}
