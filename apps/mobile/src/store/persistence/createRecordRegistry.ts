import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { NoticeStore } from '@/store/notices/createNoticeStore';

import {
  createStoredRecord,
  type StoredRecord,
  type StoredRecordOptions,
} from './createStoredRecord';

export interface RecordRegistry {
  /** Creates a record that loads before the first screen. Call it while the stores are built. */
  createRecord: <Value>(options: StoredRecordOptions<Value>) => StoredRecord<Value>;
  synchronizeRecords: () => Promise<void>;
  start: () => Unsubscribe;
}

export function createRecordRegistry(
  { keyValueStorage, appLifecycle }: StoreDependencies,
  notices: NoticeStore,
): RecordRegistry {
  const records: Pick<StoredRecord<unknown>, 'synchronize'>[] = [];

  async function synchronizeRecords(): Promise<void> {
    await Promise.all(records.map((record) => record.synchronize()));
  }

  return {
    createRecord(options) {
      const record = createStoredRecord(keyValueStorage, notices, options);
      records.push(record);
      return record;
    },
    synchronizeRecords,
    // Each transition retries the reads and saves that failed.
    start: () =>
      appLifecycle.subscribe((event) => {
        if (event === 'foregrounded' || event === 'backgrounded') void synchronizeRecords();
      }),
  };
}
