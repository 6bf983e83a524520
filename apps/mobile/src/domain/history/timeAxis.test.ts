import { getChartSpan, type ChartRange } from './chartRanges';
import { getTimeTicks, thinTicks } from './timeAxis';

const NOW_MS = new Date(2027, 0, 10, 14, 30).getTime();

function getTickDates(range: ChartRange): Date[] {
  return getTimeTicks(range, getChartSpan(range, NOW_MS)).map((timeMs) => new Date(timeMs));
}

test('a day has a tick every six hours of the local clock', () => {
  expect(getTickDates('day').map((date) => date.getHours())).toEqual([18, 0, 6, 12]);
});

test('a week has a tick in the middle of each day', () => {
  expect(getTickDates('week')).toEqual([4, 5, 6, 7, 8, 9].map((day) => new Date(2027, 0, day, 12)));
});

test('a month has a tick every six days, except at its edge', () => {
  expect(getTickDates('month').map((date) => date.getDate())).toEqual([17, 23, 29, 4]);
});

test('drops every second tick when the labels would touch', () => {
  expect(thinTicks([0, 10, 20, 30], 12)).toEqual([0, 20]);
});
