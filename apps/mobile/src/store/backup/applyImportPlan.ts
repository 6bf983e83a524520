import type { Backup } from '@/domain/backup/backupSchema';
import { getPendingChanges, type ImportPlan } from '@/domain/backup/importPlan';
import { insertInBackupOrder } from '@/domain/backup/insertInBackupOrder';
import { createReference } from '@/domain/reference/references';
import { arrangeSceneMeta, resolveFolderName } from '@/domain/scene/sceneMeta';

import type { BackupSources } from './BackupSources';
import type { ChangeOutcomes } from './importReport';
import { restoreAutomation } from './restoreAutomation';

interface ImportContext {
  stores: BackupSources;
  backup: Backup;
  plan: ImportPlan;
  /** Current scene ids by their ids in the backup. Each created scene is added. */
  sceneIds: Map<string, string>;
  outcomes: ChangeOutcomes;
}

async function restoreSetupCodes({ stores, plan, outcomes }: ImportContext): Promise<void> {
  const codes = getPendingChanges(plan.entries.setupCodes);
  const results = await stores.vault.restoreCodes(codes);
  codes.forEach((code, index) =>
    outcomes.set(code, results[index] === 'saved' ? null : 'storageFailed'),
  );
}

async function restoreFavorites({ stores, plan, outcomes }: ImportContext): Promise<void> {
  const favorites = getPendingChanges(plan.entries.favorites);
  const isSaved = await stores.favorites.record.update((localFavorites) =>
    insertInBackupOrder(localFavorites, favorites, plan.favoriteServiceIds),
  );
  favorites.forEach((favorite) => outcomes.set(favorite, isSaved ? null : 'storageFailed'));
}

async function restoreNames({ stores, plan, outcomes }: ImportContext): Promise<void> {
  for (const change of getPendingChanges(plan.entries.renames)) {
    const result = await stores.homeEdits.renameObject(change.kind, change.id, change.newName);
    outcomes.set(change, result.isSaved ? null : result.reason);
  }
}

async function restoreScenes({ stores, plan, sceneIds, outcomes }: ImportContext): Promise<void> {
  const { record, saveScene } = stores.scenes;
  for (const change of getPendingChanges(plan.entries.scenes)) {
    const { backupSceneId, ...draft } = change;
    const { folder = null, icon = null } =
      record.getValue().find(({ reference }) => reference.id === draft.sceneId) ?? {};
    const result = await saveScene({ ...draft, folder, icon });
    if (result.isSaved) sceneIds.set(backupSceneId, result.value);
    outcomes.set(change, result.isSaved ? null : result.reason);
  }
}

async function restoreSceneMeta(context: ImportContext): Promise<void> {
  const { stores, backup, plan, sceneIds, outcomes } = context;
  const { record } = stores.scenes;
  const changes = getPendingChanges(plan.entries.sceneMeta);
  const restoredEntries = changes.flatMap(({ backupSceneId, folder, icon }) => {
    const sceneId = sceneIds.get(backupSceneId) ?? '';
    const reference = createReference(stores.home.getIndex(), 'scene', sceneId);
    if (!reference) return [];
    const localFolder = folder && resolveFolderName(record.getValue(), reference.homeId, folder);
    return [{ reference, folder: localFolder, icon }];
  });
  const orderedIds = backup.sceneMeta.flatMap(({ reference }) => sceneIds.get(reference.id) ?? []);
  const isSaved = await record.update((localEntries) =>
    // With no placements, arrangeSceneMeta only makes each folder's scenes adjacent.
    arrangeSceneMeta(insertInBackupOrder(localEntries, restoredEntries, orderedIds), []),
  );
  const saveOutcome = isSaved ? null : 'storageFailed';
  for (const change of changes) {
    outcomes.set(change, sceneIds.has(change.backupSceneId) ? saveOutcome : 'sceneNotRestored');
  }
}

async function restoreAutomations(context: ImportContext): Promise<void> {
  const { stores, plan, sceneIds, outcomes } = context;
  for (const change of getPendingChanges(plan.entries.automations)) {
    outcomes.set(change, await restoreAutomation(stores, change, sceneIds));
  }
}

/**
 * Applies the pending changes: first the data that exists only on this device, then the HomeKit
 * edits one at a time. A failed change does not stop the others. Never rejects.
 */
export async function applyImportPlan(
  stores: BackupSources,
  backup: Backup,
  plan: ImportPlan,
): Promise<ChangeOutcomes> {
  const sceneIds = new Map(plan.sceneIdsByBackupId);
  const context: ImportContext = { stores, backup, plan, sceneIds, outcomes: new Map() };
  await restoreSetupCodes(context);
  await restoreFavorites(context);
  await restoreNames(context);
  await restoreScenes(context);
  await restoreSceneMeta(context);
  await restoreAutomations(context);
  return context.outcomes;
}
