import type { HomeIndex } from '@/domain/home/HomeIndex';

/** Tracks which accessories show "No response". */
export interface ResponseTracker {
  isResponding: (accessoryId: string) => boolean;
  /** Increases with each answer from the accessory, to detect one that came during a request. */
  getResponseCount: (accessoryId: string) => number;
  /** Returns whether the result of `isResponding` changed. */
  recordResponse: (accessoryId: string, isResponding: boolean) => boolean;
  applySnapshot: (index: HomeIndex, previousIndex: HomeIndex) => void;
}

export function createResponseTracker(): ResponseTracker {
  const unresponsiveAccessoryIds = new Set<string>();
  const responseCounts = new Map<string, number>();

  const getResponseCount = (accessoryId: string): number => responseCounts.get(accessoryId) ?? 0;

  return {
    isResponding: (accessoryId) => !unresponsiveAccessoryIds.has(accessoryId),
    getResponseCount,
    recordResponse(accessoryId, isResponding) {
      if (isResponding) {
        responseCounts.set(accessoryId, getResponseCount(accessoryId) + 1);
        return unresponsiveAccessoryIds.delete(accessoryId);
      }
      const wasResponding = !unresponsiveAccessoryIds.has(accessoryId);
      unresponsiveAccessoryIds.add(accessoryId);
      return wasResponding;
    },
    applySnapshot(index, previousIndex) {
      for (const id of previousIndex.accessoriesById.keys()) {
        if (index.accessoriesById.has(id)) continue;
        unresponsiveAccessoryIds.delete(id);
        responseCounts.delete(id);
      }
      for (const { id, reachable } of index.accessoriesById.values()) {
        // `reachable` can be wrong, so it applies only to an accessory that is new or is not read.
        if (previousIndex.accessoriesById.has(id) && index.controlsByAccessoryId.has(id)) continue;
        if (reachable) unresponsiveAccessoryIds.delete(id);
        else unresponsiveAccessoryIds.add(id);
      }
    },
  };
}
