import { groupBy } from '@/domain/collection/groupBy';
import {
  appendToPartition,
  formatPartitionKey,
  getDayNumber,
  parsePartition,
  parsePartitionKey,
  serializePartition,
} from '@/domain/history/partitions';
import type { Reading, TimeSpan } from '@/domain/history/types';
import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';
import type { NoticeStore } from '@/store/notices/createNoticeStore';

/**
 * AsyncStorage on iOS keeps every shorter value in one file, which it reads at launch and rewrites
 * on each change. Trailing spaces give each partition a file of its own.
 */
const MIN_PARTITION_LENGTH = 1_025;

export interface SeriesReading extends Reading {
  seriesId: string;
}

/** Readings by series and UTC day. Each method rejects if storage fails. Calls must not overlap. */
export interface PartitionStorage {
  /** Reads and writes only the partitions that `readings` belong to. */
  appendReadings: (readings: SeriesReading[]) => Promise<void>;
  /** The readings of each day that overlaps `span`. A damaged day is omitted. */
  readReadings: (seriesId: string, span: TimeSpan) => Promise<Reading[]>;
  /** Deletes the days that end before `timeMs`. Resolves with the ids of the remaining series. */
  deleteDaysBefore: (timeMs: number) => Promise<Set<string>>;
}

export function createPartitionStorage(
  storage: KeyValueStorage,
  notices: NoticeStore,
): PartitionStorage {
  /** The days of the last read. An open chart reads them again after each new reading. */
  let cachedDays = new Map<string, { text: string; readings: Reading[] }>();

  function parseWithCache(key: string, dayNumber: number, text: string): Reading[] {
    const cachedDay = cachedDays.get(key);
    return cachedDay?.text === text ? cachedDay.readings : (parsePartition(dayNumber, text) ?? []);
  }

  /** Copies damaged text to a recovery key, because the caller replaces the partition. */
  async function parseOrRecover(key: string, dayNumber: number, text: string): Promise<Reading[]> {
    const readings = parsePartition(dayNumber, text);
    if (readings) return readings;
    await storage.setItem(`recovery:${key}:${Date.now()}`, text);
    notices.postNotice({ type: 'recordRecovered' });
    return [];
  }

  return {
    async appendReadings(readings) {
      const readingsByKey = groupBy(readings, ({ seriesId, timeMs }) =>
        formatPartitionKey({ seriesId, dayNumber: getDayNumber(timeMs) }),
      );
      const textsByKey = new Map(await storage.multiGet([...readingsByKey.keys()]));
      const entries: [string, string][] = [];
      for (const [key, newReadings] of readingsByKey) {
        const dayNumber = getDayNumber(newReadings[0]?.timeMs ?? 0);
        const text = textsByKey.get(key);
        const storedReadings = text ? await parseOrRecover(key, dayNumber, text) : [];
        const partition = appendToPartition(storedReadings, newReadings);
        entries.push([key, serializePartition(dayNumber, partition).padEnd(MIN_PARTITION_LENGTH)]);
      }
      await storage.multiSet(entries);
    },

    async readReadings(seriesId, { startMs, endMs }) {
      const firstDayNumber = getDayNumber(startMs);
      const keys = Array.from({ length: getDayNumber(endMs) - firstDayNumber + 1 }, (_, index) =>
        formatPartitionKey({ seriesId, dayNumber: firstDayNumber + index }),
      );
      const textsByKey = new Map(await storage.multiGet(keys));
      const days = keys.map((key, index) => {
        const text = textsByKey.get(key) ?? '';
        const readings = text ? parseWithCache(key, firstDayNumber + index, text) : [];
        return { key, text, readings };
      });
      cachedDays = new Map(days.map((day) => [day.key, day]));
      // Several times faster than `flat` on long arrays.
      return ([] as Reading[]).concat(...days.map(({ readings }) => readings));
    },

    async deleteDaysBefore(timeMs) {
      const expiredKeys: string[] = [];
      const remainingSeriesIds = new Set<string>();
      for (const key of await storage.getAllKeys()) {
        const partitionId = parsePartitionKey(key);
        if (!partitionId) continue;
        if (partitionId.dayNumber < getDayNumber(timeMs)) expiredKeys.push(key);
        else remainingSeriesIds.add(partitionId.seriesId);
      }
      if (expiredKeys.length > 0) await storage.multiRemove(expiredKeys);
      return remainingSeriesIds;
    },
  };
}
