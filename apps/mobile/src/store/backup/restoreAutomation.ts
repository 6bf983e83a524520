import { getSceneAutomations, type AutomationAction } from '@/domain/automation/automationRules';
import {
  createAutomationName,
  isGeneratedAutomationName,
  isGeneratedSceneName,
} from '@/domain/automation/generatedNames';
import type { AutomationChange } from '@/domain/backup/importPlan';
import { isActionSubset } from '@/domain/backup/planActions';
import type { Home, Scene, SceneAction } from '@/domain/home/types';

import type { BackupSources } from './BackupSources';
import type { ImportFailureReason } from './importReport';

/** A backing scene for `actions` that an interrupted import left without its automation. */
function findOrphanedScene(home: Home, actions: SceneAction[]): Scene | undefined {
  return home.scenes.find(
    (scene) =>
      isGeneratedSceneName(scene.name) &&
      getSceneAutomations(home, scene.id).length === 0 &&
      isActionSubset(scene.actions, actions),
  );
}

/** Resolves with null on success. `sceneIds` maps the backup's scene ids to current ones. */
export async function restoreAutomation(
  { home, scenes, automations }: BackupSources,
  change: AutomationChange,
  sceneIds: ReadonlyMap<string, string>,
): Promise<ImportFailureReason | null> {
  const { homeId, automationId, schedule } = change;
  const currentHome = home.getIndex().homesById.get(homeId);
  if (!currentHome) return 'notFound';
  // A later automation at the same time can have received the generated name.
  const name = isGeneratedAutomationName(change.name)
    ? createAutomationName(currentHome, schedule.time)
    : change.name;

  async function saveAutomation(action: AutomationAction): Promise<ImportFailureReason | null> {
    const result = await (automationId === null
      ? automations.restoreAutomation(homeId, name, { schedule, action })
      : automations.saveAutomation({ homeId, automationId, schedule, action }));
    return result.isSaved ? null : result.reason;
  }

  // An automation must not start running because an import gave it something to run.
  if (automationId !== null && home.getIndex().automationsById.get(automationId)?.enabled) {
    const result = await automations.setAutomationEnabled(automationId, false);
    if (!result.isSaved) return result.reason;
  }

  if (change.action.kind === 'scene') {
    const sceneId = sceneIds.get(change.action.backupSceneId);
    return sceneId ? saveAutomation({ kind: 'scene', sceneId }) : 'sceneNotRestored';
  }

  const { actions } = change.action;
  const orphanedScene = findOrphanedScene(currentHome, actions);
  if (!orphanedScene) return saveAutomation(change.action);

  const sceneId = orphanedScene.id;
  const draft = { homeId, sceneId, name: orphanedScene.name, folder: null, icon: null, actions };
  const result = await scenes.saveScene(draft);
  return result.isSaved ? saveAutomation({ kind: 'scene', sceneId }) : result.reason;
}
