import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';

import { MemoryStorage } from './MemoryStorage';

export class FakeKeyValueStorage extends MemoryStorage implements KeyValueStorage {
  getItem(key: string): Promise<string | null> {
    return this.readItem(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.writeItems([[key, value]]);
  }

  getAllKeys(): Promise<readonly string[]> {
    return Promise.resolve([...this.items.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.readItem(key)] as const));
  }

  multiSet(entries: [string, string][]): Promise<void> {
    return this.writeItems(entries);
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.writeItems(keys.map((key) => [key, null]));
  }
}
