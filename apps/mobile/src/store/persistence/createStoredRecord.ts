import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';
import type { NoticeStore } from '@/store/notices/createNoticeStore';

export interface StoredRecordOptions<Value> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

export interface StoredRecordState<Value> {
  value: Value;
  /**
   * In `recovered`, the stored text was invalid or newer, and was copied to a recovery key.
   * In `unreadable`, the read failed. In both, `value` started from the default.
   */
  status: 'loading' | 'loaded' | 'recovered' | 'unreadable';
}

export interface StoredRecord<Value> {
  state: StoreApi<StoredRecordState<Value>>;
  getValue: () => Value;
  /** Reads the record unless it has been read, and saves any unsaved update. Never rejects. */
  synchronize: () => Promise<boolean>;
  /**
   * Applies `updater` in memory at once, and resolves with whether the result was saved.
   * A failed save posts a notice, and is retried by the next update or `synchronize`.
   */
  update: (updater: (value: Value) => Value) => Promise<boolean>;
}

/** One validated JSON value, stored under `key` as `{ version, data }`. */
export function createStoredRecord<Value>(
  storage: KeyValueStorage,
  notices: NoticeStore,
  { key, version, schema, defaultValue }: StoredRecordOptions<Value>,
): StoredRecord<Value> {
  const textSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(version), data: schema }),
  );
  const state = createStore<StoredRecordState<Value>>(() => ({
    value: defaultValue,
    status: 'loading',
  }));
  const serialize = (data: Value): string => JSON.stringify({ version, data });

  /** Updates made before the first successful read, to apply again to the stored value. */
  let earlyUpdaters: ((value: Value) => Value)[] | null = [];
  let savedText = serialize(defaultValue);
  let lastOperation = Promise.resolve(true);

  async function readRecord(): Promise<StoredRecordState<Value>> {
    const text = await storage.getItem(key);
    if (text === null) return { value: defaultValue, status: 'loaded' };
    const result = v.safeParse(textSchema, text);
    if (result.success) return { value: result.output.data, status: 'loaded' };

    await storage.setItem(`recovery:${key}:${Date.now()}`, text);
    await storage.multiRemove([key]);
    notices.postNotice({ type: 'recordRecovered' });
    return { value: defaultValue, status: 'recovered' };
  }

  async function loadRecord(updaters: ((value: Value) => Value)[]): Promise<boolean> {
    try {
      const { value, status } = await readRecord();
      savedText = serialize(value);
      earlyUpdaters = null;
      state.setState({ value: updaters.reduce((result, apply) => apply(result), value), status });
      return true;
    } catch {
      state.setState({ status: 'unreadable' });
      notices.postNotice({ type: 'loadFailed' });
      return false;
    }
  }

  async function saveRecord(): Promise<boolean> {
    const text = serialize(state.getState().value);
    if (text === savedText) return true;
    try {
      await storage.setItem(key, text);
      savedText = text;
      return true;
    } catch {
      notices.postNotice({ type: 'saveFailed' });
      return false;
    }
  }

  function synchronize(): Promise<boolean> {
    lastOperation = lastOperation.then(async () => {
      const isLoaded = earlyUpdaters === null || (await loadRecord(earlyUpdaters));
      return isLoaded && saveRecord();
    });
    return lastOperation;
  }

  return {
    state,
    getValue: () => state.getState().value,
    synchronize,
    update(updater) {
      earlyUpdaters?.push(updater);
      const previousValue = state.getState().value;
      const value = updater(previousValue);
      if (serialize(value) !== serialize(previousValue)) state.setState({ value });
      return synchronize();
    },
  };
}
