import * as v from 'valibot';

import { getDayNumber } from '@/domain/history/partitions';
import {
  DEFAULT_RETENTION_DAYS,
  getRetentionStartMs,
  MAX_RETENTION_DAYS,
  RETENTION_OPTIONS,
  type RetentionDays,
} from '@/domain/history/retention';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

import type { ReadingLog } from './createReadingLog';

export interface RetentionPolicy {
  record: StoredRecord<RetentionDays>;
  /** Saves the choice and then prunes to it. Resolves with whether the choice was saved. */
  setRetentionDays: (retentionDays: RetentionDays) => Promise<boolean>;
  /** Prunes unless a prune has succeeded on the current UTC day. */
  pruneIfDue: () => Promise<void>;
  start: () => Unsubscribe;
}

export function createRetentionPolicy(records: RecordRegistry, log: ReadingLog): RetentionPolicy {
  const record = records.createRecord<RetentionDays>({
    key: 'historyRetention',
    version: 1,
    schema: v.picklist(RETENTION_OPTIONS),
    defaultValue: DEFAULT_RETENTION_DAYS,
  });
  let prunedDayNumber: number | null = null;

  async function pruneReadings(): Promise<void> {
    const nowMs = Date.now();
    const isPruned = await log.pruneReadings(getRetentionStartMs(record.getValue(), nowMs));
    prunedDayNumber = isPruned ? getDayNumber(nowMs) : null;
  }

  return {
    record,
    async setRetentionDays(retentionDays) {
      const isSaved = await record.update(() => retentionDays);
      if (isSaved) await pruneReadings();
      return isSaved;
    },
    async pruneIfDue() {
      const { status } = record.state.getState();
      const isKnown = status === 'loaded' || status === 'recovered';
      if (isKnown && prunedDayNumber !== getDayNumber(Date.now())) await pruneReadings();
    },
    // The lost choice can have been longer than the default, so only the longest is safe.
    start: () =>
      record.state.subscribe(({ status }, previous) => {
        if (status === 'recovered' && previous.status !== 'recovered') {
          void record.update(() => MAX_RETENTION_DAYS);
        }
      }),
  };
}
