import { GAP_THRESHOLD_MS, SAMPLING_INTERVAL_MS } from './durations';
import type { Reading, TimeSpan } from './types';

function isGapBetween(earlier: Reading, later: Reading): boolean {
  return later.timeMs - earlier.timeMs > GAP_THRESHOLD_MS;
}

/** A reading holds until the next one, or for one sampling interval when a gap follows it. */
export function getHoldEndMs(reading: Reading, nextReading: Reading | undefined): number {
  return nextReading && !isGapBetween(reading, nextReading)
    ? nextReading.timeMs
    : reading.timeMs + SAMPLING_INTERVAL_MS;
}

/** The parts of `span` in which a reading holds. `readings` are sorted, and can precede `span`. */
export function getRecordedSpans(readings: Reading[], span: TimeSpan): TimeSpan[] {
  const recordedSpans: TimeSpan[] = [];
  let lastSpan: TimeSpan | undefined;
  readings.forEach((reading, index) => {
    const startMs = Math.max(reading.timeMs, span.startMs);
    const endMs = Math.min(getHoldEndMs(reading, readings[index + 1]), span.endMs);
    if (endMs < startMs) return;
    if (lastSpan?.endMs === startMs) {
      lastSpan.endMs = endMs;
    } else {
      lastSpan = { startMs, endMs };
      recordedSpans.push(lastSpan);
    }
  });
  return recordedSpans;
}

export function getTotalDurationMs(spans: TimeSpan[]): number {
  return spans.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

export function isWithinSpan(timeMs: number, { startMs, endMs }: TimeSpan): boolean {
  return timeMs >= startMs && timeMs <= endMs;
}
