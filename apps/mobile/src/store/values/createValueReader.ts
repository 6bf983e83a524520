import { getObservedCharacteristics } from '@/domain/accessory/getObservedCharacteristics';
import {
  getHomeErrorReason,
  isNoResponseReason,
  type HomeErrorReason,
} from '@/domain/home/HomeError';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Characteristic, CharacteristicValue } from '@/domain/home/types';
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

function isUnanswered(result: ReadResult): boolean {
  return !result.isRead && isNoResponseReason(result.reason);
}

export function createValueReader(
  { homeGateway, appLifecycle }: StoreDependencies,
  home: HomeStructureStore,
  values: ValueStore,
): ValueReader {
  const queuedAccessoryIds = new Set<string>();
  const visibleAccessories = new Set<{ accessoryId: string }>();
  /** The accessories that missed a read or a subscription, to refresh when they recover. */
  const outdatedAccessoryIds = new Set<string>();
  let runningCount = 0;

  async function requestValue(
    characteristicId: string,
    timeoutMs?: number,
    canRetry = true,
  ): Promise<ReadResult> {
    const sequenceNumber = values.getSequenceNumber(characteristicId);
    try {
      const value = await withTimeout(homeGateway.readCharacteristic(characteristicId), timeoutMs);
      const isOvertaken = values.getSequenceNumber(characteristicId) > sequenceNumber;
      if (!isOvertaken) values.applyReport({ characteristicId, value, source: 'read' });
      const confirmedValue = values.live.getConfirmedValue(characteristicId);
      // Either of two different values can be the later one, so one more read decides.
      if (canRetry && !Object.is(value, confirmedValue))
        void requestValue(characteristicId, timeoutMs, false);
      return { isRead: true, value: confirmedValue };
    } catch (error) {
      return { isRead: false, reason: getHomeErrorReason(error) };
    }
  }

  /** `responseCount` is that of the accessory when the read was sent. */
  function recordUnansweredRead(accessoryId: string, responseCount: number): void {
    outdatedAccessoryIds.add(accessoryId);
    const hasAnsweredSince = values.getResponseCount(accessoryId) !== responseCount;
    if (hasAnsweredSince) queueRefresh([accessoryId]);
    else values.setResponding(accessoryId, false);
  }

  async function readCharacteristic(
    characteristicId: string,
    timeoutMs?: number,
  ): Promise<ReadResult> {
    const accessoryId = locateCharacteristic(home.getIndex(), characteristicId)?.accessoryId;
    if (accessoryId === undefined) return { isRead: false, reason: 'notFound' };
    const responseCount = values.getResponseCount(accessoryId);
    const result = await requestValue(characteristicId, timeoutMs);
    if (isUnanswered(result)) recordUnansweredRead(accessoryId, responseCount);
    return result;
  }

  /** Resolves with whether every subscription succeeded. */
  async function enableNotifications(characteristics: Characteristic[]): Promise<boolean> {
    const results = await Promise.allSettled(
      characteristics
        .filter(isNotifying)
        .map(({ id }) => withTimeout(homeGateway.enableNotifications(id))),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  async function refreshAccessory(accessoryId: string): Promise<void> {
    const characteristics = getObservedCharacteristics(home.getIndex(), accessoryId);
    const responseCount = values.getResponseCount(accessoryId);
    outdatedAccessoryIds.delete(accessoryId);
    const [isSubscribed, results] = await Promise.all([
      enableNotifications(characteristics),
      Promise.all(characteristics.map(({ id }) => requestValue(id))),
    ]);
    if (!isSubscribed || results.some(({ isRead }) => !isRead)) {
      outdatedAccessoryIds.add(accessoryId);
    }
    // One unanswered characteristic does not make the accessory unresponsive.
    if (results.some(isUnanswered) && !results.some(({ isRead }) => isRead)) {
      recordUnansweredRead(accessoryId, responseCount);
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
        home.subscribeToIndex(queueNewCharacteristics),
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
