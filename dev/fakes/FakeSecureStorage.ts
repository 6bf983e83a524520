import type { SecureStorage } from '@/platform/secureStorage/SecureStorage';

import { MemoryStorage } from './MemoryStorage';

const VALID_KEY_PATTERN = /^[\w.-]+$/;
const VALUE_BYTE_LIMIT = 2048;

function assertValidKey(key: string): void {
  if (!VALID_KEY_PATTERN.test(key)) throw new Error(`Invalid secure storage key "${key}".`);
}

export class FakeSecureStorage extends MemoryStorage implements SecureStorage {
  async getItem(key: string): Promise<string | null> {
    assertValidKey(key);
    return this.readItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    assertValidKey(key);
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount >= VALUE_BYTE_LIMIT) {
      throw new Error(`"${key}" has ${byteCount} bytes; expected under ${VALUE_BYTE_LIMIT}.`);
    }
    await this.writeItems([[key, value]]);
  }

  async deleteItem(key: string): Promise<void> {
    assertValidKey(key);
    await this.writeItems([[key, null]]);
  }
}
