import type { TFunction } from 'i18next';
import moment from 'moment';

import { getNextRunDate } from '@/domain/automation/getNextRunDate';
import {
  areDaysEqual,
  EVERY_DAY,
  parseTime,
  WEEKDAYS,
  WEEKEND,
} from '@/domain/automation/schedule';
import type { Schedule } from '@/domain/home/types';

/** The phone's settings. */
export interface ClockFormat {
  is24Hour: boolean;
  /** The seven ISO weekdays, from the first day of the week. */
  weekOrder: number[];
}

const getTimePattern = ({ is24Hour }: ClockFormat): string => (is24Hour ? 'HH:mm' : 'h:mm a');

export function formatTime(time: string, clock: ClockFormat): string {
  // UTC has every time of day, even on the day when local time skips an hour.
  return moment.utc(parseTime(time)).format(getTimePattern(clock));
}

/** `pattern` gives "Monday" or "Mon". */
export function formatWeekday(day: number, pattern: 'dddd' | 'ddd'): string {
  return moment().isoWeekday(day).format(pattern);
}

export function formatDays(days: number[], clock: ClockFormat, t: TFunction): string {
  if (areDaysEqual(days, EVERY_DAY)) return t('automations.days.daily');
  if (areDaysEqual(days, WEEKDAYS)) return t('automations.days.weekdays');
  if (areDaysEqual(days, WEEKEND)) return t('automations.days.weekends');
  return clock.weekOrder
    .filter((day) => days.includes(day))
    .map((day) => formatWeekday(day, days.length > 2 ? 'ddd' : 'dddd'))
    .join(', ');
}

export function formatNextRun(
  schedule: Schedule,
  now: Date,
  clock: ClockFormat,
  t: TFunction,
): string {
  const run = moment(getNextRunDate(schedule, now));
  const values = { time: run.format(getTimePattern(clock)), day: run.format('dddd') };
  if (run.isSame(now, 'day')) return t('automations.nextRun.today', values);
  if (run.isSame(moment(now).add(1, 'day'), 'day'))
    return t('automations.nextRun.tomorrow', values);
  return run.day() === now.getDay()
    ? t('automations.nextRun.nextWeek', values)
    : t('automations.nextRun.thisWeek', values);
}
