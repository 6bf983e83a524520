import { HomeError } from '@/domain/home/HomeError';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Scene, SceneAction } from '@/domain/home/types';
import { findActionControl, getActionDifference } from '@/domain/scene/sceneActions';
import { normalizeValue } from '@/domain/value/normalizeValue';
import type { HomeGateway } from '@/platform/homeGateway/HomeGateway';

import type { ApplyStep } from './runTransaction';

export interface StepContext {
  homeGateway: HomeGateway;
  index: HomeIndex;
  applyStep: ApplyStep;
}

function normalizeAction(index: HomeIndex, action: SceneAction): SceneAction {
  const { characteristicId } = action;
  const characteristic = index.characteristicsById.get(characteristicId);
  const targetValue = characteristic ? normalizeValue(characteristic, action.targetValue) : null;
  if (targetValue === null) {
    throw new HomeError(
      'invalidValue',
      `Characteristic "${characteristicId}" does not accept the value ${action.targetValue}`,
    );
  }
  return { characteristicId, targetValue };
}

/**
 * The actions that a scene has after `draftActions` are saved over `savedActions`. A saved action
 * that the editor cannot show is kept, and a new action for a removed accessory is dropped.
 */
export function mergeDraftActions(
  index: HomeIndex,
  savedActions: SceneAction[],
  draftActions: SceneAction[],
): SceneAction[] {
  const actions = [
    ...savedActions.filter((action) => !findActionControl(index, action)),
    ...draftActions.filter((action) => index.characteristicsById.has(action.characteristicId)),
  ];
  return [...new Map(actions.map((action) => [action.characteristicId, action])).values()];
}

/** Resolves with the id of the new scene. */
export async function createSceneWithActions(
  { homeGateway, index, applyStep }: StepContext,
  homeId: string,
  name: string,
  actions: SceneAction[],
): Promise<string> {
  const sceneId = await applyStep(homeGateway.createScene(homeId, name), (id) =>
    homeGateway.deleteScene(id),
  );
  for (const action of actions) {
    await applyStep(homeGateway.setSceneAction(sceneId, normalizeAction(index, action)));
  }
  return sceneId;
}

/** Edits in place, since automations refer to the scene, and adds before it removes. */
export async function updateSceneActions(
  { homeGateway, index, applyStep }: StepContext,
  scene: Scene,
  actions: SceneAction[],
): Promise<void> {
  const { changedActions, removedActions } = getActionDifference(scene.actions, actions);

  function restoreAction({ characteristicId }: SceneAction): Promise<void> {
    const savedAction = scene.actions.find((other) => other.characteristicId === characteristicId);
    return savedAction
      ? homeGateway.setSceneAction(scene.id, savedAction)
      : homeGateway.removeSceneAction(scene.id, characteristicId);
  }

  for (const action of changedActions) {
    const request = homeGateway.setSceneAction(scene.id, normalizeAction(index, action));
    await applyStep(request, () => restoreAction(action));
  }
  for (const action of removedActions) {
    const request = homeGateway.removeSceneAction(scene.id, action.characteristicId);
    await applyStep(request, () => restoreAction(action));
  }
}
