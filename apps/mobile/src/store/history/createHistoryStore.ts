import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface HistoryStore {
  start: () => Unsubscribe;
}

export function createHistoryStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): HistoryStore {
  return { start: () => () => undefined };
}
