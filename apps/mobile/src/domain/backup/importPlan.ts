import type { Favorite } from '@/domain/favorite/favorites';
import type { SceneAction, Schedule } from '@/domain/home/types';
import type { Rename } from '@/domain/rename/renames';
import type { SceneMeta } from '@/domain/scene/sceneMeta';
import type { SetupCode } from '@/domain/setupCode/setupCodes';

export type SkipReason =
  | 'unknownAccessory'
  | 'unknownHome'
  | 'unknownRoom'
  | 'unknownScene'
  | 'unsupportedAction'
  | 'notAdministrator'
  | 'renamedSince'
  | 'vaultUnavailable';

/** What an import does about one item of a backup. `name` identifies it to the user. */
export type PlanEntry<Change> =
  | { name: string; status: 'pending'; change: Change }
  | { name: string; status: 'unchanged' }
  | { name: string; status: 'skipped'; reason: SkipReason };

export interface RenameChange {
  kind: Rename['reference']['kind'];
  id: string;
  newName: string;
}

export interface SceneChange {
  /** The scene's id in the backup, by which the other changes refer to it. */
  backupSceneId: string;
  homeId: string;
  /** The scene to complete, or null to create one. */
  sceneId: string | null;
  name: string;
  actions: SceneAction[];
}

export interface SceneMetaChange extends Pick<SceneMeta, 'folder' | 'icon'> {
  backupSceneId: string;
}

export interface AutomationChange {
  homeId: string;
  /** The automation to complete, or null to create one. */
  automationId: string | null;
  name: string;
  schedule: Schedule;
  action: { kind: 'scene'; backupSceneId: string } | { kind: 'targets'; actions: SceneAction[] };
}

export interface ImportEntries {
  setupCodes: PlanEntry<SetupCode>[];
  favorites: PlanEntry<Favorite>[];
  scenes: PlanEntry<SceneChange>[];
  sceneMeta: PlanEntry<SceneMetaChange>[];
  automations: PlanEntry<AutomationChange>[];
  renames: PlanEntry<RenameChange>[];
  /** Actions that a restored scene or automation will lack. They are always skipped. */
  actions: PlanEntry<never>[];
}

export interface ImportPlan {
  entries: ImportEntries;
  /** The current ids of the backup's favorites, in the backup's order. */
  favoriteServiceIds: string[];
  /** The backup's renames that HomeKit already has, with current references. */
  appliedRenames: Rename[];
  /** The current ids of the backup's scenes that exist, by their ids in the backup. */
  sceneIdsByBackupId: ReadonlyMap<string, string>;
}

export function getPendingChanges<Change>(entries: PlanEntry<Change>[]): Change[] {
  return entries.flatMap((entry) => (entry.status === 'pending' ? [entry.change] : []));
}
