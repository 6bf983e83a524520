import { groupBy } from '@/domain/collection/groupBy';
import { formatPartitionKey, getDayNumber, serializePartition } from '@/domain/history/partitions';
import type { Reading } from '@/domain/history/types';
import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';

/** Writes sorted `readings` as the history of a sensor whose id has never changed. */
export function storeReadings(
  storage: KeyValueStorage,
  characteristicId: string,
  readings: Reading[],
): Promise<void> {
  const readingsByDay = groupBy(readings, ({ timeMs }) => getDayNumber(timeMs));
  return storage.multiSet(
    [...readingsByDay].map(([dayNumber, dayReadings]) => [
      formatPartitionKey({ seriesId: characteristicId, dayNumber }),
      serializePartition(dayNumber, dayReadings),
    ]),
  );
}
