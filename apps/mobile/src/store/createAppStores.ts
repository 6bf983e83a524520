import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { combineSubscriptions } from './async/subscriptions';
import { createAutomationStore, type AutomationStore } from './automations/createAutomationStore';
import { createBackupStore, type BackupStore } from './backup/createBackupStore';
import { createCompanionStore, type CompanionStore } from './companion/createCompanionStore';
import { createCoreStores, type CoreStores } from './createCoreStores';
import { createHistoryStore, type HistoryStore } from './history/createHistoryStore';
import { createSceneStore, type SceneStore } from './scenes/createSceneStore';
import { createVaultStore, type VaultStore } from './vault/createVaultStore';

export interface AppStores extends CoreStores {
  scenes: SceneStore;
  automations: AutomationStore;
  history: HistoryStore;
  vault: VaultStore;
  backup: BackupStore;
  companion: CompanionStore;
  /** Loads the stored records and the homes, and subscribes to the platform. */
  start: () => Unsubscribe;
}

/** Builds the stores with no side effect. Each receives the stores that were built before it. */
export function createAppStores(dependencies: StoreDependencies): AppStores {
  const core = createCoreStores(dependencies);
  const withScenes = { ...core, scenes: createSceneStore(dependencies, core) };
  const features = {
    ...withScenes,
    automations: createAutomationStore(dependencies, withScenes),
    history: createHistoryStore(dependencies, core),
    vault: createVaultStore(dependencies, core),
  };
  const stores = {
    ...features,
    backup: createBackupStore(dependencies, features),
    companion: createCompanionStore(dependencies, features),
  };

  return {
    ...stores,
    start: () =>
      combineSubscriptions(
        ...Object.values(stores).flatMap((store) => ('start' in store ? [store.start()] : [])),
      ),
  };
}
