import { DAY_MS } from './durations';

export const RETENTION_OPTIONS = [7, 30, 90] as const;

export type RetentionDays = (typeof RETENTION_OPTIONS)[number];

export const DEFAULT_RETENTION_DAYS: RetentionDays = 30;
export const MAX_RETENTION_DAYS: RetentionDays = 90;

/** The time of the oldest reading that `retentionDays` keeps. */
export function getRetentionStartMs(retentionDays: RetentionDays, nowMs: number): number {
  return nowMs - retentionDays * DAY_MS;
}
