import { locateCharacteristic } from '@/domain/home/HomeIndex';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';

/**
 * Knows when each accessory's values were last true, as opposed to taken from a cache. A session is
 * one period in the foreground, which is the only time when notifications are sure to arrive.
 */
export interface ObservationTracker {
  /** In Unix milliseconds. Null for an accessory that has not reported since launch. */
  getObservedAt: (accessoryId: string) => number | null;
  /**
   * False only for an accessory that was not responding when the last session ended, and still is
   * not. Reads also fail just after launch and in the background, which says nothing about it.
   */
  isResponding: (accessoryId: string) => boolean;
  beginSession: () => void;
  /** An accessory that reported in the session, and still responds, counts as observed now. */
  endSession: () => void;
  start: (onReport: () => void) => Unsubscribe;
}

export function createObservationTracker({ home, values }: CoreStores): ObservationTracker {
  const observedAtByAccessoryId = new Map<string, number>();
  const sessionAccessoryIds = new Set<string>();
  let unresponsiveAccessoryIds = new Set<string>();

  return {
    getObservedAt: (accessoryId) => observedAtByAccessoryId.get(accessoryId) ?? null,
    isResponding: (accessoryId) =>
      !unresponsiveAccessoryIds.has(accessoryId) || values.live.isResponding(accessoryId),
    beginSession: () => sessionAccessoryIds.clear(),
    endSession() {
      const respondingIds = [...sessionAccessoryIds].filter(values.live.isResponding);
      for (const id of respondingIds) observedAtByAccessoryId.set(id, Date.now());
      const accessoryIds = [...home.getIndex().accessoriesById.keys()];
      unresponsiveAccessoryIds = new Set(
        accessoryIds.filter((id) => !values.live.isResponding(id)),
      );
    },
    start: (onReport) =>
      values.subscribeToReports(({ characteristicId }) => {
        const location = locateCharacteristic(home.getIndex(), characteristicId);
        if (!location) return;
        observedAtByAccessoryId.set(location.accessoryId, Date.now());
        sessionAccessoryIds.add(location.accessoryId);
        onReport();
      }),
  };
}
