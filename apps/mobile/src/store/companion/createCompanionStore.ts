import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface CompanionStore {
  start: () => Unsubscribe;
}

export function createCompanionStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): CompanionStore {
  return { start: () => () => undefined };
}
