import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from '@/platform/AppDependencies';
import type { AuthenticationResult } from '@/platform/deviceAuthenticator/DeviceAuthenticator';
import type { Unsubscribe } from '@/platform/Unsubscribe';

interface VaultLockState {
  isUnlocked: boolean;
  /** True while the app has no focus, which is when the app switcher can show its screen. */
  isObscured: boolean;
}

export interface VaultLock {
  state: StoreApi<VaultLockState>;
  /** Always shows the system prompt. A success unlocks the vault until the app is backgrounded. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
  lockVault: () => void;
  start: () => Unsubscribe;
}

export function createVaultLock({
  deviceAuthenticator,
  appLifecycle,
}: StoreDependencies): VaultLock {
  const state = createStore<VaultLockState>(() => ({ isUnlocked: false, isObscured: false }));
  let lockCount = 0;
  let pendingResult: Promise<AuthenticationResult> | null = null;

  function lockVault(): void {
    lockCount += 1;
    state.setState({ isUnlocked: false });
  }

  async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const lockCountAtStart = lockCount;
    const result = await deviceAuthenticator
      .authenticate(promptMessage)
      .catch(() => 'failed' as const);
    // A success that arrives after the app was backgrounded must not unlock the vault.
    if (lockCount !== lockCountAtStart) return 'canceled';
    if (result === 'succeeded') state.setState({ isUnlocked: true });
    return result;
  }

  return {
    state,
    authenticate(promptMessage) {
      pendingResult ??= showPrompt(promptMessage).finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
    lockVault,
    start: () =>
      appLifecycle.subscribe((event) => {
        state.setState({ isObscured: event === 'deactivated' || event === 'backgrounded' });
        // The authentication prompt itself deactivates the app, so only backgrounding locks.
        if (event === 'backgrounded') lockVault();
      }),
  };
}
