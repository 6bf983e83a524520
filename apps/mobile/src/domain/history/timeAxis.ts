import type { ChartRange } from './chartRanges';
import { isWithinSpan } from './coverage';
import { DAY_MS } from './durations';
import type { TimeSpan } from './types';

const TICK_INTERVAL_HOURS: Record<ChartRange, number> = { day: 6, week: 24, month: 6 * 24 };

/** The label of a tick at an edge would be pushed inward, against the next label. */
const TICK_MARGIN_RATIO = 0.04;

/**
 * Splits time at multiples of `intervalHours` on the local clock, counted from the midnight that
 * starts the last day of `span`. Returns the intervals that overlap `span`, in order.
 */
export function getLocalIntervals(span: TimeSpan, intervalHours: number): TimeSpan[] {
  const endDate = new Date(span.endMs);
  const getBoundaryMs = (index: number): number =>
    new Date(endDate).setHours(index * intervalHours, 0, 0, 0);

  const intervals: TimeSpan[] = [];
  let index = Math.floor(endDate.getHours() / intervalHours);
  for (; getBoundaryMs(index + 1) > span.startMs; index -= 1) {
    intervals.unshift({ startMs: getBoundaryMs(index), endMs: getBoundaryMs(index + 1) - 1 });
  }
  // The hour that daylight saving time skips is an empty interval.
  return intervals.filter(({ startMs, endMs }) => startMs <= endMs);
}

export function getTimeTicks(range: ChartRange, span: TimeSpan): number[] {
  const marginMs = (span.endMs - span.startMs) * TICK_MARGIN_RATIO;
  const innerSpan = { startMs: span.startMs + marginMs, endMs: span.endMs - marginMs };
  return (
    getLocalIntervals(span, TICK_INTERVAL_HOURS[range])
      // A weekday names the whole day, so it goes under the middle of it.
      .map(({ startMs }) => (range === 'week' ? startMs + DAY_MS / 2 : startMs))
      .filter((timeMs) => isWithinSpan(timeMs, innerSpan))
  );
}

/** Drops every second one of the evenly spaced `ticks` if they are closer than `minSpacingMs`. */
export function thinTicks(ticks: number[], minSpacingMs: number): number[] {
  const [first = 0, second = Infinity] = ticks;
  return second - first < minSpacingMs ? ticks.filter((_, index) => index % 2 === 0) : ticks;
}
