import type { HomeErrorReason } from '@/domain/home/HomeError';

export type WriteOutcome =
  | { status: 'succeeded' }
  /** Not sent, because the app left the foreground first. */
  | { status: 'skipped' }
  | { status: 'refused'; reason: HomeErrorReason }
  /** No response: the timeout elapsed, or the platform could not reach the accessory. */
  | { status: 'timedOut'; reason: HomeErrorReason };

export type AccessoryOutcome = WriteOutcome & { accessoryId: string };

export interface WriteResult {
  /** `blocked` by the free tier and `declined` by the user both mean that nothing was sent. */
  status: 'completed' | 'blocked' | 'declined';
  outcomes: AccessoryOutcome[];
}
