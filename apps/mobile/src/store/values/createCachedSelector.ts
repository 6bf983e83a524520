import type { LiveValues, ValueStore } from './createValueStore';

function areIdsEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((id, index) => id === second[index]);
}

/** `live`, adding to `readIds` the id of each characteristic that is read through it. */
function recordReads(live: LiveValues, readIds: string[]): LiveValues {
  const record =
    <Result>(read: (characteristicId: string) => Result) =>
    (characteristicId: string): Result => {
      readIds.push(characteristicId);
      return read(characteristicId);
    };
  return {
    ...live,
    getValue: record(live.getValue),
    getConfirmedValue: record(live.getConfirmedValue),
    isPending: record(live.isPending),
  };
}

/**
 * Returns a function that gives the current result of `select`. It skips `select` when the only
 * change since the last call is to a characteristic that `select` did not read.
 */
export function createCachedSelector<Selection>(
  { state, live }: Pick<ValueStore, 'state' | 'live'>,
  select: (values: LiveValues) => Selection,
): () => Selection {
  let cache: { revision: number; selection: Selection } | null = null;
  let lastReadIds: string[] = [];
  let lastReadIdSet = new Set<string>();

  function runSelector(): Selection {
    const readIds: string[] = [];
    const selection = select(recordReads(live, readIds));
    // Building the set costs as much as the scan, and most runs read the same ids again.
    if (!areIdsEqual(readIds, lastReadIds)) {
      lastReadIds = readIds;
      lastReadIdSet = new Set(readIds);
    }
    return selection;
  }

  return () => {
    const { revision, changedCharacteristicId: changedId } = state.getState();
    if (cache?.revision === revision) return cache.selection;
    const isUnrelatedChange = changedId !== null && !lastReadIdSet.has(changedId);
    const selection =
      cache?.revision === revision - 1 && isUnrelatedChange ? cache.selection : runSelector();
    cache = { revision, selection };
    return selection;
  };
}
