import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface AutomationStore {
  start: () => Unsubscribe;
}

export function createAutomationStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): AutomationStore {
  return { start: () => () => undefined };
}
