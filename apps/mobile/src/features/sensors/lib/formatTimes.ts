import type { TFunction } from 'i18next';
import moment from 'moment';

import type { ChartRange } from '@/domain/history/chartRanges';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/history/durations';
import type { TimeSpan } from '@/domain/history/types';

const TIME_FORMAT = 'HH:mm';
const TICK_FORMATS: Record<ChartRange, string> = { day: TIME_FORMAT, week: 'ddd', month: 'D MMM' };

export function formatClockTime(timeMs: number): string {
  return moment(timeMs).format(TIME_FORMAT);
}

export function formatShortDate(timeMs: number): string {
  return moment(timeMs).format('ddd D MMM');
}

export function formatLongDate(timeMs: number): string {
  return moment(timeMs).format('D MMMM');
}

export function formatTimeTick(timeMs: number, range: ChartRange): string {
  return moment(timeMs).format(TICK_FORMATS[range]);
}

export function formatBarInterval(bar: TimeSpan, range: ChartRange, t: TFunction): string {
  if (range === 'month') return formatShortDate(bar.startMs);
  const times = t('sensors.timeInterval', {
    start: formatClockTime(bar.startMs),
    end: formatClockTime(bar.endMs + 1),
  });
  return range === 'day' ? times : `${formatTimeTick(bar.startMs, range)} ${times}`;
}

export function formatAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) return t('sensors.age.now');
  if (ageMs < HOUR_MS) return t('sensors.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('sensors.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('sensors.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
