import { getControlState } from '@/domain/control/controlRules';
import type { ControlState } from '@/domain/control/types';
import type { Accessory } from '@/domain/home/types';
import { createAppStores, type AppStores } from '@/store/createAppStores';

import { buildHome } from '../../dev/builders';
import {
  createFakeStoreDependencies,
  type FakeOptions,
  type FakeStoreDependencies,
} from '../../dev/fakes/createFakeStoreDependencies';

export interface RunningStores {
  stores: AppStores;
  fakes: FakeStoreDependencies;
  stop: () => void;
  /** Stops these stores, and starts new ones on the same storage and home. */
  relaunch: () => Promise<RunningStores>;
  getState: (serviceId: string) => ControlState | undefined;
}

/** Starts the stores on `fakes`, and waits for the first reads. Requires Jest's fake timers. */
export async function startStoresOn(fakes: FakeStoreDependencies): Promise<RunningStores> {
  const stores = createAppStores(fakes);
  const stop = stores.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    stores,
    fakes,
    stop,
    relaunch() {
      stop();
      return startStoresOn(fakes);
    },
    getState(serviceId) {
      const control = stores.home.getIndex().controlsByServiceId.get(serviceId);
      return control && getControlState(control, stores.values.live);
    },
  };
}

/** Starts the stores on a home whose only room, with the id "room", holds `accessories`. */
export function startAppStores(
  accessories: Accessory[],
  options: FakeOptions = {},
): Promise<RunningStores> {
  const homes = [buildHome({ rooms: { Room: accessories } })];
  return startStoresOn(createFakeStoreDependencies({ homes, ...options }));
}
