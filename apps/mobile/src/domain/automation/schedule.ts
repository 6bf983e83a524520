import * as v from 'valibot';

import type { Schedule } from '@/domain/home/types';

/** ISO weekdays, Monday first. */
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 7];

export const scheduleSchema = v.object({
  time: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  days: v.pipe(v.array(v.picklist(EVERY_DAY)), v.minLength(1)),
});

/** `time` is "HH:mm". */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function areDaysEqual(first: number[], second: number[]): boolean {
  return EVERY_DAY.every((day) => first.includes(day) === second.includes(day));
}

export function areSchedulesEqual(first: Schedule, second: Schedule): boolean {
  return first.time === second.time && areDaysEqual(first.days, second.days);
}

export function toggleDay(days: number[], toggledDay: number): number[] {
  return EVERY_DAY.filter((day) => days.includes(day) !== (day === toggledDay));
}

/** The seven ISO weekdays, starting with `firstDay`. */
export function getWeekOrder(firstDay: number): number[] {
  return [...EVERY_DAY.slice(firstDay - 1), ...EVERY_DAY.slice(0, firstDay - 1)];
}
