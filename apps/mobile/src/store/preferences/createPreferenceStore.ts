import * as v from 'valibot';

import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Home } from '@/domain/home/types';
import { createReference, refreshReference, resolveReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

const preferencesSchema = v.object({
  selectedHome: v.nullable(referenceSchemas.home),
  temperatureUnit: v.picklist(['system', 'celsius', 'fahrenheit']),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export interface PreferenceStore {
  record: StoredRecord<Preferences>;
  selectHome: (homeId: string) => Promise<boolean>;
  setTemperatureUnit: (temperatureUnit: Preferences['temperatureUnit']) => Promise<boolean>;
  start: () => Unsubscribe;
}

/** The chosen home while it resolves, or else the primary home, or else the first. */
export function getSelectedHome(index: HomeIndex, { selectedHome }: Preferences): Home | null {
  const selectedHomeId = selectedHome && resolveReference(index, selectedHome);
  return (
    index.homesById.get(selectedHomeId ?? '') ??
    index.homes.find((home) => home.isPrimary) ??
    index.homes[0] ??
    null
  );
}

export function createPreferenceStore(
  records: RecordRegistry,
  home: HomeStructureStore,
): PreferenceStore {
  const record = records.createRecord<Preferences>({
    key: 'preferences',
    version: 1,
    schema: preferencesSchema,
    defaultValue: { selectedHome: null, temperatureUnit: 'system' },
  });

  return {
    record,
    selectHome(homeId) {
      const selectedHome = createReference(home.getIndex(), 'home', homeId);
      return record.update((preferences) => ({ ...preferences, selectedHome }));
    },
    setTemperatureUnit: (temperatureUnit) =>
      record.update((preferences) => ({ ...preferences, temperatureUnit })),
    start: () =>
      home.subscribeToIndex((index) => {
        void record.update((preferences) => ({
          ...preferences,
          selectedHome:
            preferences.selectedHome && refreshReference(index, preferences.selectedHome),
        }));
      }),
  };
}
