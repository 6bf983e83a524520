import type { Unsubscribe } from '@/platform/Unsubscribe';

/** Limits where the system keeps a setup code that the app has shown. */
export interface SecretProtector {
  /** Copies `text` to the clipboard of this device only, which drops it after `lifetimeMs`. */
  copySecret(text: string, lifetimeMs: number): Promise<void>;
  /** Until the result is called, the snapshot that the app switcher shows is blank. */
  coverSnapshots(): Unsubscribe;
}
