import type { Backup } from '@/domain/backup/backupSchema';
import { getPendingChanges, type ImportPlan, type SceneChange } from '@/domain/backup/importPlan';
import { insertInBackupOrder } from '@/domain/backup/insertInBackupOrder';
import { createReference } from '@/domain/reference/references';
import { arrangeSceneMeta, resolveFolderName } from '@/domain/scene/sceneMeta';
import type { HomeGateway } from '@/platform/homeGateway/HomeGateway';
import type { AuthorizedEditResult } from '@/store/scenes/authorizeActions';
import { runTransaction } from '@/store/scenes/runTransaction';
import { createSceneWithActions } from '@/store/scenes/sceneSteps';

import type { BackupSources } from './BackupSources';
import type { ChangeOutcomes } from './importReport';
import { restoreAutomation } from './restoreAutomation';

interface ImportContext {
  homeGateway: HomeGateway;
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
  // HomeKit syncs a new name but not the old one, which this device's own backups need.
  await stores.homeEdits.renames.update((localRenames) => {
    const localIds = new Set(localRenames.map(({ reference }) => reference.id));
    const newRenames = plan.appliedRenames.filter(({ reference }) => !localIds.has(reference.id));
    return [...localRenames, ...newRenames];
  });
  for (const change of getPendingChanges(plan.entries.renames)) {
    const result = await stores.homeEdits.renameObject(change.kind, change.id, change.newName);
    outcomes.set(change, result.isSaved ? null : result.reason);
  }
}

function restoreScene(
  { homeGateway, stores }: ImportContext,
  { homeId, sceneId, name, actions }: SceneChange,
): Promise<AuthorizedEditResult<string>> {
  // saveScene would reload the homes for each scene. No automation runs a new one, so it is ungated.
  if (sceneId === null) {
    const index = stores.home.getIndex();
    return runTransaction((applyStep) =>
      createSceneWithActions({ homeGateway, index, applyStep }, homeId, name, actions),
    );
  }
  const { record, saveScene } = stores.scenes;
  const { folder = null, icon = null } =
    record.getValue().find(({ reference }) => reference.id === sceneId) ?? {};
  return saveScene({ homeId, sceneId, name, actions, folder, icon });
}

async function restoreScenes(context: ImportContext): Promise<void> {
  const { stores, plan, sceneIds, outcomes } = context;
  for (const change of getPendingChanges(plan.entries.scenes)) {
    const result = await restoreScene(context, change);
    if (result.isSaved) sceneIds.set(change.backupSceneId, result.value);
    outcomes.set(change, result.isSaved ? null : result.reason);
  }
  await stores.home.reloadHomes();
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
  homeGateway: HomeGateway,
  stores: BackupSources,
  backup: Backup,
  plan: ImportPlan,
): Promise<ChangeOutcomes> {
  const sceneIds = new Map(plan.sceneIdsByBackupId);
  const outcomes: ChangeOutcomes = new Map();
  const context = { homeGateway, stores, backup, plan, sceneIds, outcomes };
  await restoreSetupCodes(context);
  await restoreFavorites(context);
  await restoreNames(context);
  await restoreScenes(context);
  await restoreSceneMeta(context);
  await restoreAutomations(context);
  return outcomes;
}
