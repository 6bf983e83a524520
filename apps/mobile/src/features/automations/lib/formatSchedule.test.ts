import { getWeekOrder } from '@/domain/automation/schedule';
import { createI18n } from '@/i18n/createI18n';

import { formatDays, formatNextRun, formatTime } from './formatSchedule';

const { t } = createI18n();
const BRITISH_CLOCK = { is24Hour: true, weekOrder: getWeekOrder(1) };
const AMERICAN_CLOCK = { is24Hour: false, weekOrder: getWeekOrder(7) };
const SUNDAY_NOON = new Date('2027-01-10T12:00');

it('follows a 12-hour clock', () => {
  expect(formatTime('00:05', AMERICAN_CLOCK)).toBe('12:05 am');
});

it('lists days from the first day of the week', () => {
  expect(formatDays([1, 3, 7], AMERICAN_CLOCK, t)).toBe('Sun, Mon, Wed');
});

it.each([
  ['18:00', 7, 'Today, 18:00'],
  ['06:45', 1, 'Tomorrow, 06:45'],
  ['22:30', 5, 'Friday, 22:30'],
  ['09:00', 7, 'Next Sunday, 09:00'],
])('describes %s on day %i as "%s" at noon on a Sunday', (time, day, expectedText) => {
  expect(formatNextRun({ time, days: [day] }, SUNDAY_NOON, BRITISH_CLOCK, t)).toBe(expectedText);
});
