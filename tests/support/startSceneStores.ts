import type { Accessory, Home, SceneAction, TargetValue } from '@/domain/home/types';
import { getVisibleScenes, type VisibleScene } from '@/domain/scene/sceneSections';

import { buildBlind, buildHome, buildLight, buildLock, buildScene } from '../../dev/builders';
import { createFakeStoreDependencies } from '../../dev/fakes/createFakeStoreDependencies';
import { startStoresOn, type RunningStores } from './startAppStores';

export const LAMP = 'lamp.lightbulb.on';
export const LAMP_BRIGHTNESS = 'lamp.lightbulb.brightness';
export const LAMP_HUE = 'lamp.lightbulb.hue';
export const PENDANT = 'pendant.lightbulb.on';
export const LOCK = 'lock.lockMechanism.lockTargetState';
export const BLIND = 'blind.windowCovering.targetPosition';

export interface SceneHomeOptions extends Partial<Omit<Home, 'rooms' | 'accessories'>> {
  accessories?: Accessory[];
  /** Starts on the free tier, with this accessory chosen or, for null, with none. */
  freeAccessoryId?: string | null;
}

/** Target values by characteristic id. */
export type Targets = Record<string, TargetValue>;

export function buildActions(targets: Targets): SceneAction[] {
  return buildScene('Actions', targets).actions;
}

export function listVisibleScenes({ stores }: RunningStores): VisibleScene[] {
  const index = stores.home.getIndex();
  const { scenes, automations } = stores;
  const homeId = index.homes[0]?.id ?? '';
  return getVisibleScenes(index, homeId, scenes.record.getValue(), automations.record.getValue());
}

/** Starts the stores, with fake timers, on the home "home": two lights, a lock and a blind. */
export async function startSceneStores({
  accessories = [
    buildLight('Lamp', { brightness: 10, hue: 100 }),
    buildLight('Pendant'),
    buildLock('Lock'),
    buildBlind('Blind'),
  ],
  freeAccessoryId,
  ...homeOptions
}: SceneHomeOptions = {}): Promise<RunningStores> {
  jest.useFakeTimers();
  const homes = [buildHome({ ...homeOptions, rooms: { Room: accessories } })];
  const plan = freeAccessoryId === undefined ? 'lifetime' : null;
  const app = await startStoresOn(createFakeStoreDependencies({ homes, plan }));
  if (freeAccessoryId) app.stores.entitlement.chooseFreeAccessory(freeAccessoryId);
  return app;
}
