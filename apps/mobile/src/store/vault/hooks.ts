import { useStore } from 'zustand';

import { getLinkedAccessory, type SetupCode } from '@/domain/setupCode/setupCodes';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';

import type { VaultState } from './createVaultStore';

export function useVaultState(): VaultState {
  return useStore(useStores().vault.state);
}

export function useIsVaultUnlocked(): boolean {
  return useStore(useStores().vault.lock.state, (state) => state.isUnlocked);
}

export function useIsVaultObscured(): boolean {
  return useStore(useStores().vault.lock.state, (state) => state.isObscured);
}

/** Null while the vault is locked. */
export function useRevealedCode(id: string): SetupCode | null {
  const { vault } = useStores();
  const isUnlocked = useIsVaultUnlocked();
  return useStore(vault.state, () => (isUnlocked ? vault.getRevealedCode(id) : null));
}

/** The accessories that have a saved code. Null until the vault has been read. */
export function useAccessoryIdsWithCode(): ReadonlySet<string> | null {
  const { status, summaries } = useVaultState();
  const index = useHomeIndex();
  if (status !== 'ready') return null;
  return new Set(summaries.flatMap((summary) => getLinkedAccessory(index, summary)?.id ?? []));
}
