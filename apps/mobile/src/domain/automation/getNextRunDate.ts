import moment from 'moment';

import type { Schedule } from '@/domain/home/types';

import { EVERY_DAY, parseTime } from './schedule';

/**
 * The first run after `now`, in local time. On the day of a daylight saving change, a skipped time
 * runs that much later, and a repeated time runs only at its first occurrence.
 */
export function getNextRunDate({ time, days }: Schedule, now: Date): Date {
  // A skipped time late on the previous day can fall after midnight.
  for (let dayOffset = -1; dayOffset <= EVERY_DAY.length; dayOffset += 1) {
    // Noon exists on every day, so the arithmetic cannot cross into another date.
    const day = moment(now).hour(12).add(dayOffset, 'days');
    const run = moment({
      year: day.year(),
      month: day.month(),
      day: day.date(),
      ...parseTime(time),
    });
    if (days.includes(day.isoWeekday()) && run.isAfter(now)) return run.toDate();
  }
  throw new RangeError(`The schedule never runs: time "${time}", days [${days.join(', ')}]`);
}
