import { getHoldEndMs, getRecordedSpans, getTotalDurationMs } from './coverage';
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

/** The index of the first of the sorted `readings` at or after `timeMs`, by binary search. */
function findIndexAtTime(readings: Reading[], timeMs: number): number {
  let low = 0;
  let high = readings.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((readings[middle]?.timeMs ?? timeMs) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The non-empty runs of `readings` from each of the ascending `startTimesMs` to the next. */
function splitAtTimes(readings: Reading[], startTimesMs: number[]): Reading[][] {
  const startIndexes = startTimesMs.map((timeMs) => findIndexAtTime(readings, timeMs));
  return startIndexes
    .map((startIndex, index) => readings.slice(startIndex, startIndexes[index + 1]))
    .filter((run) => run.length > 0);
}

/** Keeps the lowest and the highest reading of each of `MAX_LINE_POINTS / 2` equal intervals. */
function downsampleReadings(readings: Reading[], span: TimeSpan): Reading[] {
  if (readings.length <= MAX_LINE_POINTS) return readings;
  const intervalCount = MAX_LINE_POINTS / 2;
  const intervalMs = (span.endMs - span.startMs + 1) / intervalCount;
  const startTimesMs = Array.from(
    { length: intervalCount },
    (_, index) => span.startMs + index * intervalMs,
  );
  return splitAtTimes(readings, startTimesMs).flatMap(findExtremes);
}

/** Null when no reading is within `span`. `readings` are sorted, and can precede `span`. */
export function buildLineHistory(readings: Reading[], span: TimeSpan): LineHistory | null {
  const visibleReadings = readings.slice(
    findIndexAtTime(readings, span.startMs),
    findIndexAtTime(readings, span.endMs + 1),
  );
  if (visibleReadings.length === 0) return null;
  // The gaps are found before downsampling, which moves the remaining readings further apart.
  const recordedSpans = getRecordedSpans(readings, span);
  const segmentStartTimesMs = recordedSpans.map(({ startMs }) => startMs);
  return {
    type: 'line',
    span,
    readingCount: visibleReadings.length,
    recordedMs: getTotalDurationMs(recordedSpans),
    segments: splitAtTimes(downsampleReadings(visibleReadings, span), segmentStartTimesMs),
    statistics: computeStatistics(visibleReadings, span),
  };
}
