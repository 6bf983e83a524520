import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

export interface SceneStore {
  start: () => Unsubscribe;
}

export function createSceneStore(
  _dependencies: StoreDependencies,
  _stores: CoreStores,
): SceneStore {
  return { start: () => () => undefined };
}
