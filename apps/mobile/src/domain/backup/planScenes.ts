import type { SceneMeta } from '@/domain/scene/sceneMeta';

import type { BackupScene } from './backupSchema';
import type { BackupResolver } from './createBackupResolver';
import type { PlanEntry, SceneChange, SceneMetaChange, SkipReason } from './importPlan';
import { isActionSubset, planActions, type ActionOwnerPlan } from './planActions';

/**
 * Creates a missing scene, and completes one that has only some of the backup's actions, as an
 * interrupted import leaves it. A scene that differs in any other way was edited, and is kept.
 */
export function planScene(
  resolver: BackupResolver,
  { reference, actions: backupActions, unsupportedActionCount }: BackupScene,
): ActionOwnerPlan<SceneChange> {
  const scene = resolver.findScene(reference);
  const name = scene?.name ?? reference.name;
  const skipScene = (reason: SkipReason): ActionOwnerPlan<SceneChange> => ({
    entry: { name, status: 'skipped', reason },
  });

  const { actions, skippedActions } = planActions(resolver, backupActions, name);
  if (
    scene &&
    (isActionSubset(actions, scene.actions) || !isActionSubset(scene.actions, actions))
  ) {
    return { entry: { name, status: 'unchanged' } };
  }

  const home = scene ? resolver.index.homesById.get(scene.homeId) : resolver.findHome(reference);
  if (!home) return skipScene('unknownHome');
  if (!home.isAdministrator) return skipScene('notAdministrator');
  if (actions.length === 0) {
    return skipScene(backupActions.length > 0 ? 'unknownAccessory' : 'unsupportedAction');
  }

  if (unsupportedActionCount > (scene?.unsupportedActionCount ?? 0)) {
    skippedActions.push({ name, status: 'skipped', reason: 'unsupportedAction' });
  }
  const sceneId = scene?.id ?? null;
  const change = { backupSceneId: reference.id, homeId: home.id, sceneId, name, actions };
  return { entry: { name, status: 'pending', change }, skippedActions };
}

/** A folder or an icon that this device has already chosen is kept. */
export function planSceneMeta(
  { reference, ...backupMeta }: SceneMeta,
  localMeta: SceneMeta | undefined,
  isSceneAvailable: boolean,
): PlanEntry<SceneMetaChange> {
  const { name } = reference;
  if (!isSceneAvailable) return { name, status: 'skipped', reason: 'unknownScene' };
  const folder = localMeta?.folder ?? backupMeta.folder;
  const icon = localMeta?.icon ?? backupMeta.icon;
  return localMeta?.folder === folder && localMeta.icon === icon
    ? { name, status: 'unchanged' }
    : { name, status: 'pending', change: { backupSceneId: reference.id, folder, icon } };
}
