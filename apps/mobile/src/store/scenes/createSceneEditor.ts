import { getSceneAutomations } from '@/domain/automation/automationRules';
import { getAccessoryIds, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Home, Scene, SceneAction } from '@/domain/home/types';
import { getNameError, normalizeName } from '@/domain/name/names';
import { getActionDifference, isSceneEmpty } from '@/domain/scene/sceneActions';
import type { SceneIcon } from '@/domain/scene/sceneIcons';
import { areNamesSimilar } from '@/domain/scene/uniqueNames';
import { convertActionsToWrites } from '@/domain/write/outcomes';
import { findSensitiveActions } from '@/domain/write/sensitiveActions';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { CoreStores } from '@/store/createCoreStores';
import type { EditResult } from '@/store/home/createHomeEditStore';

import { applyAutomationEdit, type AuthorizedEditResult } from './authorizeActions';
import type { SceneMetaStore } from './createSceneMetaStore';
import { createTransactionRunner } from './createTransactionRunner';
import {
  createSceneWithActions,
  mergeDraftActions,
  updateSceneActions,
  type StepContext,
} from './sceneSteps';

export interface SceneDraft {
  homeId: string;
  /** Null for a new scene. */
  sceneId: string | null;
  name: string;
  folder: string | null;
  icon: SceneIcon | null;
  actions: SceneAction[];
}

/** No command rejects or moves an accessory, and a failed one reverses its steps. */
export interface SceneEditor {
  /** The value is the scene's id. */
  saveScene: (draft: SceneDraft) => Promise<AuthorizedEditResult<string>>;
  deleteScene: (sceneId: string) => Promise<EditResult>;
}

/** The changes that let an enabled automation reach another accessory, or unlock, open or disarm. */
function getGatedActions(
  index: HomeIndex,
  home: Home,
  scene: Scene,
  actions: SceneAction[],
): SceneAction[] {
  if (!getSceneAutomations(home, scene.id).some(({ enabled }) => enabled)) return [];
  const savedAccessoryIds = new Set(getAccessoryIds(index, scene.actions));
  return getActionDifference(scene.actions, actions).changedActions.filter(
    (action) =>
      getAccessoryIds(index, [action]).some((id) => !savedAccessoryIds.has(id)) ||
      findSensitiveActions(index, convertActionsToWrites([action])).length > 0,
  );
}

async function updateScene(
  context: StepContext,
  scene: Scene,
  name: string,
  actions: SceneAction[],
): Promise<string> {
  const { homeGateway, applyStep } = context;
  // The platform refuses a rename to the current name.
  if (name !== scene.name) {
    await applyStep(homeGateway.renameScene(scene.id, name), () =>
      homeGateway.renameScene(scene.id, scene.name),
    );
  }
  await updateSceneActions(context, scene, actions);
  return scene.id;
}

export function createSceneEditor(
  { homeGateway }: StoreDependencies,
  stores: CoreStores,
  meta: SceneMetaStore,
): SceneEditor {
  const runTransaction = createTransactionRunner(stores.home.reloadHomes);
  /** The name of the last new scene, if its save and then its deletion failed. */
  let unfinishedName: string | null = null;

  /** A new scene replaces an empty or unfinished one instead of colliding with its name. */
  function findReusableScene(home: Home, name: string): Scene | undefined {
    return home.scenes.find(
      (scene) =>
        scene.origin === 'user' &&
        areNamesSimilar(scene.name, name) &&
        (isSceneEmpty(scene) || scene.name === unfinishedName),
    );
  }

  return {
    async saveScene({ homeId, sceneId, folder, icon, ...draft }) {
      const index = stores.home.getIndex();
      const home = index.homesById.get(homeId);
      const savedScene = index.scenesById.get(sceneId ?? '');
      if (!home || (sceneId !== null && !savedScene)) return { isSaved: false, reason: 'notFound' };

      const name = draft.name === savedScene?.name ? draft.name : normalizeName(draft.name);
      const nameError = name === savedScene?.name ? null : getNameError(name);
      if (nameError) return { isSaved: false, reason: nameError };

      const scene = savedScene ?? findReusableScene(home, name);
      const actions = mergeDraftActions(index, scene?.actions ?? [], draft.actions);
      if (isSceneEmpty({ actions, unsupportedActionCount: scene?.unsupportedActionCount ?? 0 })) {
        return { isSaved: false, reason: 'emptyScene' };
      }

      const gatedActions = scene ? getGatedActions(index, home, scene, actions) : [];
      const gatedSet = { actions: gatedActions, unsupportedActionCount: 0 };
      return applyAutomationEdit(stores, gatedSet, async () => {
        const result = await runTransaction((applyStep) => {
          const context = { homeGateway, index, applyStep };
          return scene
            ? updateScene(context, scene, name, actions)
            : createSceneWithActions(context, homeId, name, actions);
        });
        if (result.isSaved) unfinishedName = null;
        else if (!scene && result.isPartlySaved) unfinishedName = name;
        await stores.home.reloadHomes();
        if (result.isSaved) await meta.updateSceneMeta(result.value, { folder, icon });
        return result;
      });
    },
    async deleteScene(sceneId) {
      const result = await runTransaction((applyStep) =>
        applyStep(homeGateway.deleteScene(sceneId)),
      );
      await stores.home.reloadHomes();
      if (result.isSaved) {
        await meta.record.update((entries) =>
          entries.filter(({ reference }) => reference.id !== sceneId),
        );
      }
      return result;
    },
  };
}
