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

/** Splits non-empty `readings` between each two neighbors for which `isBoundary` is true. */
function splitReadings(
  readings: Reading[],
  isBoundary: (earlier: Reading, later: Reading) => boolean,
): Reading[][] {
  const startIndexes: number[] = [];
  readings.forEach((reading, index) => {
    const previousReading = index > 0 && readings[index - 1];
    if (!previousReading || isBoundary(previousReading, reading)) startIndexes.push(index);
  });
  return startIndexes.map((startIndex, index) =>
    readings.slice(startIndex, startIndexes[index + 1]),
  );
}

/** Keeps the lowest and the highest reading of each of `MAX_LINE_POINTS / 2` equal intervals. */
function downsampleReadings(readings: Reading[], span: TimeSpan): Reading[] {
  if (readings.length <= MAX_LINE_POINTS) return readings;
  const intervalMs = (span.endMs - span.startMs + 1) / (MAX_LINE_POINTS / 2);
  const getIntervalIndex = ({ timeMs }: Reading): number =>
    Math.floor((timeMs - span.startMs) / intervalMs);
  return splitReadings(
    readings,
    (earlier, later) => getIntervalIndex(earlier) !== getIntervalIndex(later),
  ).flatMap(findExtremes);
}

/** Finds the gaps before downsampling, which moves the remaining readings further apart. */
function buildSegments(readings: Reading[], span: TimeSpan): Reading[][] {
  const segmentStartTimes = splitReadings(readings, isGapBetween).map(
    ([first]) => first?.timeMs ?? 0,
  );
  return splitReadings(downsampleReadings(readings, span), (earlier, later) =>
    segmentStartTimes.some((timeMs) => timeMs > earlier.timeMs && timeMs <= later.timeMs),
  );
}

/** Null when no reading is within `span`. `readings` are sorted, and can precede `span`. */
export function buildLineHistory(readings: Reading[], span: TimeSpan): LineHistory | null {
  const visibleReadings = readings.filter(({ timeMs }) => isWithinSpan(timeMs, span));
  if (visibleReadings.length === 0) return null;
  return {
    type: 'line',
    span,
    readingCount: visibleReadings.length,
    recordedMs: getTotalDurationMs(getRecordedSpans(readings, span)),
    segments: buildSegments(visibleReadings, span),
    statistics: computeStatistics(visibleReadings, span),
  };
}
