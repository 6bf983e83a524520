import * as v from 'valibot';

import { refreshSeries, seriesSchema, type Series } from '@/domain/history/series';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';
import type { CoreStores } from '@/store/createCoreStores';
import { createStoredRecord } from '@/store/persistence/createStoredRecord';

/** Maps each sensor to the series that holds its readings. */
export interface SeriesCatalog {
  /** Loads the catalog and applies the current homes. Rejects if the catalog cannot be read. */
  synchronize: () => Promise<void>;
  /** Valid after `synchronize`. It also accepts an id that the sensor had earlier in this run. */
  getSeriesId: (characteristicId: string) => string;
  /** Forgets each series that has neither a sensor nor an id in `storedSeriesIds`. */
  removeUnusedSeries: (storedSeriesIds: Set<string>) => Promise<void>;
}

export function createSeriesCatalog(
  storage: KeyValueStorage,
  { home, notices }: Pick<CoreStores, 'home' | 'notices'>,
): SeriesCatalog {
  // Not in the record registry, which would read it before the first screen.
  const record = createStoredRecord<Series[]>(storage, notices, {
    key: 'historySeries',
    version: 1,
    schema: v.array(seriesSchema),
    defaultValue: [],
  });
  const seriesIdsByCharacteristicId = new Map<string, string>();
  let savedIndex: HomeIndex | null = null;

  return {
    async synchronize() {
      const index = home.getIndex();
      if (index === savedIndex) return;
      await record.synchronize();
      if (record.state.getState().status === 'unreadable') {
        throw new Error('The historySeries record could not be read');
      }
      const isSaved = await record.update((seriesList) => refreshSeries(index, seriesList));
      if (isSaved) savedIndex = index;
      for (const { id, reference } of record.getValue()) {
        seriesIdsByCharacteristicId.set(reference.id, id);
      }
    },
    getSeriesId: (characteristicId) =>
      seriesIdsByCharacteristicId.get(characteristicId) ?? characteristicId,
    async removeUnusedSeries(storedSeriesIds) {
      const { sensorsByCharacteristicId } = home.getIndex();
      await record.update((seriesList) =>
        seriesList.filter(
          ({ id, reference }) =>
            storedSeriesIds.has(id) || sensorsByCharacteristicId.has(reference.id),
        ),
      );
    },
  };
}
