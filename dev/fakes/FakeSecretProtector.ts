import { setStringAsync } from 'expo-clipboard';

import type { SecretProtector } from '@/platform/secretProtector/SecretProtector';
import type { Unsubscribe } from '@/platform/Unsubscribe';

/** Copies to the ordinary clipboard, where nothing expires. */
export class FakeSecretProtector implements SecretProtector {
  readonly copiedSecrets: { text: string; lifetimeMs: number }[] = [];
  coverRequestCount = 0;

  async copySecret(text: string, lifetimeMs: number): Promise<void> {
    await setStringAsync(text);
    this.copiedSecrets.push({ text, lifetimeMs });
  }

  coverSnapshots(): Unsubscribe {
    this.coverRequestCount += 1;
    return () => void (this.coverRequestCount -= 1);
  }
}
