import { groupBy } from '@/domain/collection/groupBy';

import {
  getHoldEndMs,
  getRecordedSpans,
  getTotalDurationMs,
  isGapBetween,
  isWithinSpan,
} from './coverage';
import { findExtremes } from './findExtremes';
import type { Reading, TimeSpan } from './types';

export const MAX_LINE_POINTS = 400;

export interface LineStatistics {
  min: number;
  max: number;
  /** Weighted by how long each reading holds. */
  average: number;
}

export interface LineHistory {
  type: 'line';
  span: TimeSpan;
  readingCount: number;
  recordedMs: number;
  /** The runs of points between gaps. They hold at most `MAX_LINE_POINTS` points in total. */
  segments: Reading[][];
  /** Computed from every reading, including those that `segments` omits. */
  statistics: LineStatistics;
}

function computeStatistics(readings: Reading[], span: TimeSpan): LineStatistics {
  let min = Infinity;
  let max = -Infinity;
  let weightedSum = 0;
  let totalWeight = 0;
  readings.forEach((reading, index) => {
    const holdEndMs = Math.min(getHoldEndMs(reading, readings[index + 1]), span.endMs);
    // A reading at `span.endMs` has no duration yet, and can be the only one.
    const weight = Math.max(holdEndMs - reading.timeMs, 1);
    min = Math.min(min, reading.value);
    max = Math.max(max, reading.value);
    weightedSum += reading.value * weight;
    totalWeight += weight;
  });
  return { min, max, average: weightedSum / totalWeight };
}

/** Keeps the lowest and the highest reading of each of `MAX_LINE_POINTS / 2` equal intervals. */
function downsampleReadings(readings: Reading[], span: TimeSpan): Reading[] {
  if (readings.length <= MAX_LINE_POINTS) return readings;
  const intervalMs = (span.endMs - span.startMs + 1) / (MAX_LINE_POINTS / 2);
  const intervals = groupBy(readings, ({ timeMs }) =>
    Math.floor((timeMs - span.startMs) / intervalMs),
  );
  return [...intervals.values()].flatMap(findExtremes);
}

function splitAtGaps(readings: Reading[]): Reading[][] {
  const segments: Reading[][] = [];
  readings.forEach((reading, index) => {
    const previousReading = readings[index - 1];
    if (!previousReading || isGapBetween(previousReading, reading)) segments.push([reading]);
    else segments.at(-1)?.push(reading);
  });
  return segments;
}

/** Null when no reading is within `span`. `readings` are sorted, and can precede `span`. */
export function buildLineHistory(readings: Reading[], span: TimeSpan): LineHistory | null {
  const visibleReadings = readings.filter(({ timeMs }) => isWithinSpan(timeMs, span));
  if (visibleReadings.length === 0) return null;
  const drawnReadings = new Set(downsampleReadings(visibleReadings, span));
  return {
    type: 'line',
    span,
    readingCount: visibleReadings.length,
    recordedMs: getTotalDurationMs(getRecordedSpans(readings, span)),
    segments: splitAtGaps(visibleReadings)
      .map((segment) => segment.filter((reading) => drawnReadings.has(reading)))
      .filter((segment) => segment.length > 0),
    statistics: computeStatistics(visibleReadings, span),
  };
}
