import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface BackupStore {
  start: () => Unsubscribe;
}

export function createBackupStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): BackupStore {
  return { start: () => () => undefined };
}
