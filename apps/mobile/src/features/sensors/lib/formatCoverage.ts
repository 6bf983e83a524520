import type { TFunction } from 'i18next';

import { CHART_RANGE_DAYS, type ChartRange } from '@/domain/history/chartRanges';
import {
  DAY_MS,
  GAP_THRESHOLD_MS,
  HOUR_MS,
  SAMPLING_INTERVAL_MS,
} from '@/domain/history/durations';
import type { RetentionDays } from '@/domain/history/retention';

/** The least unrecorded time that a gap in the line leaves. */
const MIN_GAP_MS = GAP_THRESHOLD_MS - SAMPLING_INTERVAL_MS;

function formatRecordedDuration(recordedMs: number, range: ChartRange, t: TFunction): string {
  const period = t(`sensors.periods.${range}`);
  const rangeMs = CHART_RANGE_DAYS[range] * DAY_MS;
  const unitMs = range === 'day' ? HOUR_MS : DAY_MS;
  // Rounded down, so that a chart with a gap never reads "24 of the last 24 hours".
  const countIn = (durationMs: number): number => Math.floor(recordedMs / durationMs);

  if (rangeMs - recordedMs < MIN_GAP_MS) {
    return t('sensors.coverage.complete', { period });
  }
  if (recordedMs < HOUR_MS) return t('sensors.coverage.underAnHour', { period });
  if (recordedMs < unitMs) return t('sensors.coverage.hours', { count: countIn(HOUR_MS), period });
  return t('sensors.coverage.share', { count: countIn(unitMs), period });
}

export function formatCoverage(
  recordedMs: number,
  range: ChartRange,
  retentionDays: RetentionDays,
  t: TFunction,
): string {
  const coverage = formatRecordedDuration(recordedMs, range, t);
  return retentionDays < CHART_RANGE_DAYS[range]
    ? t('sensors.coverage.limitedByRetention', { coverage, count: retentionDays })
    : coverage;
}
