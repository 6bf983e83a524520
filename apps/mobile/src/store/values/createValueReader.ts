import { getObservedCharacteristics } from '@/domain/accessory/getObservedCharacteristics';
import { getHomeErrorReason, isNoResponseReason } from '@/domain/home/HomeError';
import type { HomeErrorReason } from '@/domain/home/HomeError';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { CharacteristicValue } from '@/domain/home/types';
import { isNotifying } from '@/domain/value/permissions';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import { withTimeout } from '@/store/async/withTimeout';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';

import type { ValueStore } from './createValueStore';

/** A burst of requests overloads a bridge. */
const MAX_CONCURRENT_ACCESSORIES = 8;

export type ReadResult =
  { isRead: true; value: CharacteristicValue } | { isRead: false; reason: HomeErrorReason };

export interface ValueReader {
  /** Reads from the accessory at once and updates the live values. Never rejects. */
  readCharacteristic: (characteristicId: string, timeoutMs?: number) => Promise<ReadResult>;
  /** Subscribes to and reads the accessory's observed characteristics at once. Never rejects. */
  refreshAccessory: (accessoryId: string) => Promise<void>;
  /** Queues a refresh of each accessory, to run with bounded concurrency. */
  queueRefresh: (accessoryIds: Iterable<string>) => void;
  /** Puts a visible accessory ahead of the others in the queue, until the result is called. */
  prioritizeAccessory: (accessoryId: string) => Unsubscribe;
  start: () => Unsubscribe;
}

export function createValueReader(
  { homeGateway, appLifecycle }: StoreDependencies,
  home: HomeStructureStore,
  values: ValueStore,
): ValueReader {
  const queuedAccessoryIds = new Set<string>();
  const visibleAccessories = new Set<{ accessoryId: string }>();
  /** The accessories whose last refresh failed, so that their subscriptions can be missing. */
  const outdatedAccessoryIds = new Set<string>();
  let runningCount = 0;

  async function readCharacteristic(
    characteristicId: string,
    timeoutMs?: number,
  ): Promise<ReadResult> {
    const sequenceNumber = values.getSequenceNumber(characteristicId);
    const isOvertaken = (): boolean => values.getSequenceNumber(characteristicId) > sequenceNumber;
    try {
      const value = await withTimeout(homeGateway.readCharacteristic(characteristicId), timeoutMs);
      if (!isOvertaken()) values.applyReport({ characteristicId, value, source: 'read' });
      return { isRead: true, value: values.live.getConfirmedValue(characteristicId) };
    } catch (error) {
      const reason = getHomeErrorReason(error);
      const location = locateCharacteristic(home.getIndex(), characteristicId);
      if (location && isNoResponseReason(reason) && !isOvertaken()) {
        values.setResponding(location.accessoryId, false);
      }
      return { isRead: false, reason };
    }
  }

  async function refreshAccessory(accessoryId: string): Promise<void> {
    const characteristics = getObservedCharacteristics(home.getIndex(), accessoryId);
    outdatedAccessoryIds.delete(accessoryId);
    const subscriptions = Promise.allSettled(
      characteristics
        .filter(isNotifying)
        .map(({ id }) => withTimeout(homeGateway.enableNotifications(id))),
    );
    const results = await Promise.all(characteristics.map(({ id }) => readCharacteristic(id)));
    if (results.some(({ isRead }) => isRead)) values.setResponding(accessoryId, true);
    const isSubscribed = (await subscriptions).every(({ status }) => status === 'fulfilled');
    if (!isSubscribed || results.some(({ isRead }) => !isRead)) {
      outdatedAccessoryIds.add(accessoryId);
    }
  }

  function getNextAccessoryId(): string | undefined {
    for (const { accessoryId } of visibleAccessories) {
      if (queuedAccessoryIds.has(accessoryId)) return accessoryId;
    }
    return queuedAccessoryIds.values().next().value;
  }

  function runQueue(): void {
    while (runningCount < MAX_CONCURRENT_ACCESSORIES) {
      const accessoryId = getNextAccessoryId();
      if (accessoryId === undefined) return;
      queuedAccessoryIds.delete(accessoryId);
      runningCount += 1;
      void refreshAccessory(accessoryId).then(() => {
        runningCount -= 1;
        runQueue();
      });
    }
  }

  function queueRefresh(accessoryIds: Iterable<string>): void {
    for (const accessoryId of accessoryIds) queuedAccessoryIds.add(accessoryId);
    runQueue();
  }

  function queueNewCharacteristics(index: HomeIndex, previousIndex: HomeIndex): void {
    const changedAccessories = [...index.accessoriesById.values()].filter(({ services }) =>
      services.some(({ characteristics }) =>
        characteristics.some(({ id }) => !previousIndex.characteristicsById.has(id)),
      ),
    );
    queueRefresh(changedAccessories.map(({ id }) => id));
  }

  return {
    readCharacteristic,
    refreshAccessory,
    queueRefresh,
    prioritizeAccessory(accessoryId) {
      const entry = { accessoryId };
      visibleAccessories.add(entry);
      return () => visibleAccessories.delete(entry);
    },
    start: () =>
      combineSubscriptions(
        home.state.subscribe(({ index }, previous) => {
          if (index !== previous.index) queueNewCharacteristics(index, previous.index);
        }),
        values.subscribeToRecoveries((accessoryId) => {
          if (outdatedAccessoryIds.has(accessoryId)) queueRefresh([accessoryId]);
        }),
        // Changes made while the accessory or the app was away are not replayed.
        homeGateway.subscribe((event) => {
          if (event.type === 'reachabilityChanged' && event.reachable) {
            queueRefresh([event.accessoryId]);
          }
        }),
        appLifecycle.subscribe((event) => {
          if (event === 'foregrounded') queueRefresh(home.getIndex().accessoriesById.keys());
          if (event === 'backgrounded') queuedAccessoryIds.clear();
        }),
        () => queuedAccessoryIds.clear(),
      ),
  };
}
