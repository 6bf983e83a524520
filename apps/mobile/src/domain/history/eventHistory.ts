import type { ChartRange } from './chartRanges';
import { getRecordedSpans, getTotalDurationMs, isWithinSpan } from './coverage';
import { getLocalIntervals } from './timeAxis';
import type { Reading, TimeSpan } from './types';

const BAR_INTERVAL_HOURS: Record<ChartRange, number> = { day: 1, week: 6, month: 24 };

export interface EventBar extends TimeSpan {
  eventCount: number;
  /** False when the whole interval is in a gap, where a count of 0 means unknown. */
  isRecorded: boolean;
}

export interface EventHistory {
  type: 'events';
  span: TimeSpan;
  readingCount: number;
  recordedMs: number;
  bars: EventBar[];
  eventCount: number;
  lastEventMs: number | null;
}

/** An event is a change to 1. A state that is the same before and after a gap counts once. */
function findEventTimes(readings: Reading[]): number[] {
  return readings
    .filter(({ value }, index) => value === 1 && readings[index - 1]?.value !== 1)
    .map(({ timeMs }) => timeMs);
}

/** Null when no reading is within `span`. `readings` are sorted, and can precede `span`. */
export function buildEventHistory(
  readings: Reading[],
  span: TimeSpan,
  range: ChartRange,
): EventHistory | null {
  const readingCount = readings.filter(({ timeMs }) => isWithinSpan(timeMs, span)).length;
  if (readingCount === 0) return null;
  const eventTimes = findEventTimes(readings).filter((timeMs) => isWithinSpan(timeMs, span));
  const recordedSpans = getRecordedSpans(readings, span);
  return {
    type: 'events',
    span,
    readingCount,
    recordedMs: getTotalDurationMs(recordedSpans),
    bars: getLocalIntervals(span, BAR_INTERVAL_HOURS[range]).map((interval) => ({
      ...interval,
      eventCount: eventTimes.filter((timeMs) => isWithinSpan(timeMs, interval)).length,
      isRecorded: recordedSpans.some(
        ({ startMs, endMs }) =>
          isWithinSpan(startMs, interval) ||
          (startMs < interval.startMs && endMs > interval.startMs),
      ),
    })),
    eventCount: eventTimes.length,
    lastEventMs: eventTimes.at(-1) ?? null,
  };
}
