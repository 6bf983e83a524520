import { getChartSpan } from './chartRanges';
import { HOUR_MS, MINUTE_MS } from './durations';
import { buildEventHistory, type EventHistory } from './eventHistory';

const NOW_MS = new Date(2027, 0, 10, 14, 30).getTime();

/** Each entry is the minutes before `NOW_MS` and the value. */
function buildDayHistory(...entries: [number, number][]): EventHistory | null {
  const readings = entries.map(([minutes, value]) => ({
    timeMs: NOW_MS - minutes * MINUTE_MS,
    value,
  }));
  return buildEventHistory(readings, getChartSpan('day', NOW_MS), 'day');
}

test('returns null when the span holds no reading', () => {
  expect(buildDayHistory([25 * 60, 1])).toBeNull();
});

test('counts each change to 1 as an event', () => {
  expect(buildDayHistory([20, 1], [19, 0], [10, 1], [9, 0])?.eventCount).toBe(2);
});

test('counts a state that is sampled repeatedly as one event', () => {
  expect(buildDayHistory([600, 1], [585, 1], [10, 1])?.eventCount).toBe(1);
});

test('does not count a state that began before the span', () => {
  expect(buildDayHistory([25 * 60, 1], [10, 1])?.eventCount).toBe(0);
});

test('reports when the last event began', () => {
  const history = buildDayHistory([20, 1], [19, 0], [10, 1], [4, 1]);

  expect(history?.lastEventMs).toBe(NOW_MS - 10 * MINUTE_MS);
});

test('groups events by the hour of the local clock', () => {
  const history = buildDayHistory([31, 1], [31, 0], [30, 1], [20, 0], [10, 1]);

  expect(history?.bars.slice(-2)).toMatchObject([
    { startMs: NOW_MS - 90 * MINUTE_MS, eventCount: 1 },
    { startMs: NOW_MS - HOUR_MS / 2, eventCount: 2 },
  ]);
});

test('distinguishes an hour without events from an hour without recording', () => {
  expect(buildDayHistory([10, 0])?.bars.slice(-2)).toMatchObject([
    { eventCount: 0, isRecorded: false },
    { eventCount: 0, isRecorded: true },
  ]);
});
