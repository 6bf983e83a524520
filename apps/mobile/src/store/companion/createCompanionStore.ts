import { buildCompanionSnapshot } from '@/domain/companion/buildCompanionSnapshot';
import type { CompanionSnapshot } from '@/domain/companion/types';
import { getFavoriteControls } from '@/domain/favorite/favorites';
import { getVisibleScenes } from '@/domain/scene/sceneSections';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { LifecycleEvent } from '@/platform/appLifecycle/AppLifecycle';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import type { AutomationStore } from '@/store/automations/createAutomationStore';
import type { CoreStores } from '@/store/createCoreStores';
import { getSelectedHome } from '@/store/preferences/createPreferenceStore';
import type { SceneStore } from '@/store/scenes/createSceneStore';

import { createObservationTracker } from './createObservationTracker';

/** Counted from the first change, so that a stream of events cannot postpone publishing forever. */
export const PUBLISH_DELAY_MS = 1_000;

export interface CompanionStore {
  start: () => Unsubscribe;
}

/** Equal for two snapshots that differ only in when their states were observed. */
function getContentKey(snapshot: CompanionSnapshot): string {
  const favorites = snapshot.favorites.map((favorite) => ({
    ...favorite,
    observedAt: favorite.observedAt !== null,
  }));
  return JSON.stringify({ ...snapshot, favorites });
}

export function createCompanionStore(
  { appLifecycle, companionPublisher }: StoreDependencies,
  stores: CoreStores & { scenes: SceneStore; automations: AutomationStore },
): CompanionStore {
  const { automations, entitlement, favorites, home, preferences, scenes, values } = stores;
  const records = [automations, entitlement, favorites, preferences, scenes].map(
    ({ record }) => record,
  );
  const observations = createObservationTracker(stores);
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  let publishedContentKey: string | null = null;

  /** When this is false, the last snapshot stands. HomeKit's list of homes can be empty briefly. */
  function hasReliableState(): boolean {
    const { status, index } = home.state.getState();
    if (status === 'denied') return true;
    const areRecordsRead = records.every(({ state }) => state.getState().status !== 'unreadable');
    return status === 'ready' && index.homes.length > 0 && areRecordsRead;
  }

  function buildSnapshot(): CompanionSnapshot {
    const { status, index } = home.state.getState();
    return buildCompanionSnapshot({
      index,
      isHomeAccessGranted: status === 'ready',
      selectedHomeId: getSelectedHome(index, preferences.record.getValue())?.id ?? null,
      temperatureUnit: preferences.record.getValue().temperatureUnit,
      entitlement: entitlement.record.getValue(),
      favorites: getFavoriteControls(index, favorites.record.getValue()),
      scenes: index.homes.flatMap(({ id }) =>
        getVisibleScenes(index, id, scenes.record.getValue(), automations.record.getValue()),
      ),
      // A pending value could not be taken back once the app is suspended.
      values: { getValue: values.live.getConfirmedValue, isMoving: values.live.isMoving },
      isResponding: observations.isResponding,
      getObservedAt: observations.getObservedAt,
    });
  }

  function cancelPublish(): void {
    clearTimeout(publishTimer);
    publishTimer = undefined;
  }

  function publishIfChanged(): void {
    cancelPublish();
    if (!hasReliableState()) return;
    const snapshot = buildSnapshot();
    const contentKey = getContentKey(snapshot);
    if (contentKey === publishedContentKey) return;
    publishedContentKey = contentKey;
    companionPublisher.publish(JSON.stringify(snapshot)).catch(() => {
      // The next change or backgrounding tries again. Until then the companions show their age.
      publishedContentKey = null;
    });
  }

  function schedulePublish(): void {
    publishTimer ??= setTimeout(publishIfChanged, PUBLISH_DELAY_MS);
  }

  function handleLifecycleEvent(event: LifecycleEvent): void {
    if (event === 'foregrounded') observations.beginSession();
    if (event !== 'backgrounded') return;
    observations.endSession();
    // The companions count ages from this moment, so the new times alone are a change.
    publishedContentKey = null;
    publishIfChanged();
  }

  return {
    start: () =>
      combineSubscriptions(
        home.state.subscribe(schedulePublish),
        values.state.subscribe(schedulePublish),
        ...records.map(({ state }) => state.subscribe(schedulePublish)),
        observations.start(schedulePublish),
        appLifecycle.subscribe(handleLifecycleEvent),
        cancelPublish,
      ),
  };
}
