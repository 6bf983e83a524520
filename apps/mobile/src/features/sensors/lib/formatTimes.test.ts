import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/history/durations';
import { createI18n } from '@/i18n/createI18n';

import { formatAge, formatOccurrence } from './formatTimes';

const { t } = createI18n();
const NOW_MS = new Date(2027, 0, 10, 14, 30).getTime();

test.each([
  [10, 'at 13:10'],
  [9, 'yesterday at 13:10'],
  [8, 'on Fri 8 Jan at 13:10'],
])('a reading on day %d of the month is "%s"', (day, expected) => {
  const timeMs = new Date(2027, 0, day, 13, 10).getTime();

  expect(formatOccurrence(timeMs, NOW_MS, { t, is24Hour: true })).toBe(expected);
});

test('follows a 12-hour clock', () => {
  expect(formatOccurrence(NOW_MS, NOW_MS, { t, is24Hour: false })).toBe('at 2:30 pm');
});

test.each([
  [MINUTE_MS - 1, 'Just now'],
  [4 * MINUTE_MS, '4 min ago'],
  [3 * HOUR_MS, '3 h ago'],
  [DAY_MS, '1 day ago'],
])('an age of %d ms is "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs, t)).toBe(expected);
});
