import type { TFunction } from 'i18next';
import moment from 'moment';

import type { ChartRange } from '@/domain/history/chartRanges';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/history/durations';
import type { TimeSpan } from '@/domain/history/types';

export interface TimeContext {
  t: TFunction;
  is24Hour: boolean;
}

function formatClockTime(timeMs: number, { is24Hour }: TimeContext): string {
  return moment(timeMs).format(is24Hour ? 'HH:mm' : 'h:mm a');
}

function formatShortDate(timeMs: number): string {
  return moment(timeMs).format('ddd D MMM');
}

export function formatLongDate(timeMs: number): string {
  return moment(timeMs).format('D MMMM');
}

export function formatTimeTick(timeMs: number, range: ChartRange, context: TimeContext): string {
  const patterns = { day: context.is24Hour ? 'HH:mm' : 'h a', week: 'ddd', month: 'D MMM' };
  return moment(timeMs).format(patterns[range]);
}

/** "at 13:10", preceded by the day unless `timeMs` is on the day of `nowMs`. */
export function formatOccurrence(timeMs: number, nowMs: number, context: TimeContext): string {
  const { t } = context;
  const time = formatClockTime(timeMs, context);
  const daysAgo = moment(nowMs).startOf('day').diff(moment(timeMs).startOf('day'), 'days');
  if (daysAgo === 0) return t('sensors.occurrence.today', { time });
  if (daysAgo === 1) return t('sensors.occurrence.yesterday', { time });
  return t('sensors.occurrence.date', { time, date: formatShortDate(timeMs) });
}

export function formatBarInterval(bar: TimeSpan, range: ChartRange, context: TimeContext): string {
  if (range === 'month') return formatShortDate(bar.startMs);
  return context.t('sensors.timeInterval', {
    weekday: moment(bar.startMs).format('ddd'),
    start: formatTimeTick(bar.startMs, 'day', context),
    end: formatTimeTick(bar.endMs + 1, 'day', context),
  });
}

export function formatAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) return t('sensors.age.now');
  if (ageMs < HOUR_MS) return t('sensors.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('sensors.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('sensors.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
