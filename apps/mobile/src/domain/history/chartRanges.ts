import { DAY_MS } from './durations';
import type { TimeSpan } from './types';

export const CHART_RANGES = ['day', 'week', 'month'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

export const CHART_RANGE_DAYS: Record<ChartRange, number> = { day: 1, week: 7, month: 30 };

export function getChartSpan(range: ChartRange, nowMs: number): TimeSpan {
  return { startMs: nowMs - CHART_RANGE_DAYS[range] * DAY_MS, endMs: nowMs };
}
