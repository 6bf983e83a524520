import { HomeError } from '@/domain/home/HomeError';
import type { Home, Scene, SceneAction } from '@/domain/home/types';

import type { HomeDatabase } from './HomeDatabase';
import { assertAvailableName, listNamedObjects, renameObject } from './nameRules';
import { assertValidWrite } from './valueRules';

function getEditableScene(database: HomeDatabase, sceneId: string): { home: Home; scene: Scene } {
  const scene = database.getScene(sceneId);
  const home = database.getEditableHome(scene.homeId);
  if (scene.origin === 'automationOwned') {
    throw new HomeError('notPermitted', `The scene "${sceneId}" belongs to an automation.`);
  }
  return { home, scene };
}

export function createScene(database: HomeDatabase, homeId: string, name: string): string {
  const home = database.getEditableHome(homeId);
  assertAvailableName(name, listNamedObjects(home));
  const id = database.createId('scene');
  home.scenes.push({ id, homeId, name, origin: 'user', actions: [], unsupportedActionCount: 0 });
  return id;
}

export function renameScene(database: HomeDatabase, sceneId: string, name: string): void {
  const { home, scene } = getEditableScene(database, sceneId);
  renameObject(scene, name, listNamedObjects(home));
}

export function setSceneAction(database: HomeDatabase, sceneId: string, action: SceneAction): void {
  const { home, scene } = getEditableScene(database, sceneId);
  const { characteristicId, targetValue } = action;
  const { accessory, characteristic } = database.locateCharacteristic(characteristicId);
  if (accessory.homeId !== home.id) {
    throw new HomeError('notFound', `"${characteristicId}" is not in the home "${home.id}".`);
  }
  assertValidWrite(characteristic, targetValue);
  const existing = scene.actions.find((other) => other.characteristicId === characteristicId);
  if (existing) existing.targetValue = targetValue;
  else scene.actions.push({ characteristicId, targetValue });
}

export function removeSceneAction(
  database: HomeDatabase,
  sceneId: string,
  characteristicId: string,
): void {
  const { scene } = getEditableScene(database, sceneId);
  const index = scene.actions.findIndex((action) => action.characteristicId === characteristicId);
  if (index === -1) {
    throw new HomeError('notFound', `"${sceneId}" has no action for "${characteristicId}".`);
  }
  scene.actions.splice(index, 1);
}

export function deleteScene(database: HomeDatabase, sceneId: string): void {
  const { home, scene } = getEditableScene(database, sceneId);
  if (scene.origin === 'builtIn') {
    throw new HomeError('builtInScene', `The built-in scene "${sceneId}" cannot be deleted.`);
  }
  home.scenes = home.scenes.filter((other) => other !== scene);
  for (const automation of home.automations) {
    automation.sceneIds = automation.sceneIds.filter((id) => id !== sceneId);
  }
}
