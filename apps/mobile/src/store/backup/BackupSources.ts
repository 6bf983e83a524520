import type { AutomationStore } from '@/store/automations/createAutomationStore';
import type { CoreStores } from '@/store/createCoreStores';
import type { SceneStore } from '@/store/scenes/createSceneStore';
import type { VaultStore } from '@/store/vault/createVaultStore';

/** The stores that a backup is made from and restored into. */
export interface BackupSources extends CoreStores {
  scenes: SceneStore;
  automations: AutomationStore;
  vault: VaultStore;
}
