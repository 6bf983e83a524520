import * as v from 'valibot';

import {
  favoriteSchema,
  refreshFavorites,
  reorderFavorites,
  type Favorite,
} from '@/domain/favorite/favorites';
import { createReference } from '@/domain/reference/references';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

/** Each command resolves with whether the change was saved. */
export interface FavoriteStore {
  record: StoredRecord<Favorite[]>;
  /** Appends the service unless it is pinned already. */
  pinService: (serviceId: string) => Promise<boolean>;
  unpinService: (serviceId: string) => Promise<boolean>;
  /** `serviceIds` are the visible favorites in their new order. */
  reorderServices: (serviceIds: string[]) => Promise<boolean>;
  start: () => Unsubscribe;
}

export function createFavoriteStore(
  { homeGateway }: StoreDependencies,
  records: RecordRegistry,
  home: HomeStructureStore,
): FavoriteStore {
  const record = records.createRecord<Favorite[]>({
    key: 'favorites',
    version: 1,
    schema: v.array(favoriteSchema),
    defaultValue: [],
  });

  return {
    record,
    pinService(serviceId) {
      const reference = createReference(home.getIndex(), 'service', serviceId);
      return record.update((favorites) => {
        const isPinned = favorites.some((favorite) => favorite.reference.id === serviceId);
        return reference && !isPinned ? [...favorites, { reference }] : favorites;
      });
    },
    unpinService: (serviceId) =>
      record.update((favorites) => favorites.filter(({ reference }) => reference.id !== serviceId)),
    reorderServices: (serviceIds) =>
      record.update((favorites) => reorderFavorites(favorites, serviceIds)),
    start: () =>
      combineSubscriptions(
        home.subscribeToIndex((index) => {
          void record.update((favorites) => refreshFavorites(index, favorites));
        }),
        homeGateway.subscribe((event) => {
          if (event.type !== 'accessoryRemoved') return;
          void record.update((favorites) =>
            favorites.filter(({ reference }) => reference.accessoryId !== event.accessoryId),
          );
        }),
      ),
  };
}
