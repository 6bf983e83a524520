import pLimit from 'p-limit';

import { MIN_REPEAT_INTERVAL_MS } from '@/domain/history/durations';
import {
  compactReadings,
  MAX_PARTITION_READINGS,
  mergeReadings,
} from '@/domain/history/partitions';
import type { Reading, TimeSpan } from '@/domain/history/types';
import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';
import type { CoreStores } from '@/store/createCoreStores';

import { createPartitionStorage } from './createPartitionStorage';
import { createSeriesCatalog } from './createSeriesCatalog';

/** Every sensor's readings: the saved partitions, followed by a buffer of unsaved readings. */
export interface ReadingLog {
  /** Buffers `reading` with no I/O. Returns false if it only repeats a recent reading. */
  appendReading: (characteristicId: string, reading: Reading) => boolean;
  /** Saves the buffer in one batch. A failure posts a notice and keeps the buffer. */
  flushReadings: () => Promise<void>;
  /** Sorted by time, from the start of the first day of `span`. Rejects if storage fails. */
  readReadings: (characteristicId: string, span: TimeSpan) => Promise<Reading[]>;
  /** Deletes the days that end before `timeMs`. Resolves with whether it succeeded. */
  pruneReadings: (timeMs: number) => Promise<boolean>;
}

function isRecentRepeat(reading: Reading, previousReading: Reading | undefined): boolean {
  return (
    reading.value === previousReading?.value &&
    Math.abs(reading.timeMs - previousReading.timeMs) < MIN_REPEAT_INTERVAL_MS
  );
}

export function createReadingLog(
  storage: KeyValueStorage,
  stores: Pick<CoreStores, 'home' | 'notices'>,
): ReadingLog {
  const catalog = createSeriesCatalog(storage, stores);
  const partitions = createPartitionStorage(storage, stores.notices);
  /** A read during a flush would miss the batch, which is in neither the buffer nor storage. */
  const runExclusively = pLimit(1);
  const lastReadings = new Map<string, Reading>();
  const buffer = new Map<string, Reading[]>();
  let isSaveFailing = false;

  function addToBuffer(characteristicId: string, newReadings: Reading[]): void {
    const readings = buffer.get(characteristicId) ?? [];
    readings.push(...newReadings);
    // Bounds the buffer while saves fail. Halving it keeps the cost of an append constant.
    const isFull = readings.length > 2 * MAX_PARTITION_READINGS;
    buffer.set(
      characteristicId,
      isFull
        ? compactReadings(mergeReadings([], readings)).slice(-MAX_PARTITION_READINGS)
        : readings,
    );
  }

  async function saveBuffer(): Promise<void> {
    const batch = [...buffer];
    buffer.clear();
    try {
      await catalog.synchronize();
      const readings = batch.flatMap(([characteristicId, sensorReadings]) => {
        const seriesId = catalog.getSeriesId(characteristicId);
        return sensorReadings.map((reading) => ({ ...reading, seriesId }));
      });
      if (readings.length > 0) await partitions.appendReadings(readings);
      isSaveFailing = false;
    } catch {
      batch.forEach(([characteristicId, readings]) => addToBuffer(characteristicId, readings));
      if (!isSaveFailing) stores.notices.postNotice({ type: 'saveFailed' });
      isSaveFailing = true;
    }
  }

  return {
    appendReading(characteristicId, reading) {
      if (isRecentRepeat(reading, lastReadings.get(characteristicId))) return false;
      lastReadings.set(characteristicId, reading);
      addToBuffer(characteristicId, [reading]);
      return true;
    },
    flushReadings: () => runExclusively(saveBuffer),
    readReadings: (characteristicId, span) =>
      runExclusively(async () => {
        await catalog.synchronize();
        const seriesId = catalog.getSeriesId(characteristicId);
        const storedReadings = await partitions.readReadings(seriesId, span);
        const bufferedReadings = [...buffer]
          .filter(([bufferedId]) => catalog.getSeriesId(bufferedId) === seriesId)
          .flatMap(([, readings]) => readings);
        return mergeReadings(storedReadings, bufferedReadings);
      }),
    pruneReadings: (timeMs) =>
      runExclusively(async () => {
        try {
          const remainingSeriesIds = await partitions.deleteDaysBefore(timeMs);
          await catalog.synchronize();
          await catalog.removeUnusedSeries(remainingSeriesIds);
          return true;
        } catch {
          return false;
        }
      }),
  };
}
