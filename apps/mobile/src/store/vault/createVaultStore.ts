import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface VaultStore {
  start: () => Unsubscribe;
}

export function createVaultStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): VaultStore {
  return { start: () => () => undefined };
}
