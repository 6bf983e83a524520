import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/history/durations';
import { createI18n } from '@/i18n/createI18n';

import { formatCoverage } from './formatCoverage';

const { t } = createI18n();

test.each([
  ['day', DAY_MS, 'Recorded throughout the last 24 hours.'],
  ['day', DAY_MS - 15 * MINUTE_MS, 'Recorded for 23 of the last 24 hours.'],
  ['day', 20 * MINUTE_MS, 'Recorded for under an hour of the last 24 hours.'],
  ['week', 5 * HOUR_MS, 'Recorded for 5 hours of the last 7 days.'],
  ['month', 26.5 * DAY_MS, 'Recorded for 26 of the last 30 days.'],
] as const)('a %s with %d ms recorded reads "%s"', (range, recordedMs, expected) => {
  expect(formatCoverage(recordedMs, range, 30, t)).toBe(expected);
});

test('says when the retention is shorter than the range', () => {
  expect(formatCoverage(7 * DAY_MS, 'month', 7, t)).toContain('History is kept for 7 days.');
});
