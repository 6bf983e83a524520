import * as v from 'valibot';

import type { Control } from '@/domain/control/types';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { refreshReference, resolveReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';

/** A pinned service. Its order is its index in the stored list, which spans every home. */
export const favoriteSchema = v.object({ reference: referenceSchemas.service });

export type Favorite = v.InferOutput<typeof favoriteSchema>;

/** The controls of the favorites that resolve, in order. The others stay stored, but hidden. */
export function getFavoriteControls(index: HomeIndex, favorites: Favorite[]): Control[] {
  const controls = favorites.flatMap(
    ({ reference }) =>
      index.controlsByServiceId.get(resolveReference(index, reference) ?? '') ?? [],
  );
  return [...new Set(controls)];
}

export function refreshFavorites(index: HomeIndex, favorites: Favorite[]): Favorite[] {
  const references = favorites.map(({ reference }) => refreshReference(index, reference));
  const referencesById = new Map(references.map((reference) => [reference.id, reference]));
  return [...referencesById.values()].map((reference) => ({ reference }));
}

/** Puts the favorites in `serviceIds` into that order. Every other favorite keeps its index. */
export function reorderFavorites(favorites: Favorite[], serviceIds: string[]): Favorite[] {
  const reordered = [...new Set(serviceIds)].flatMap(
    (serviceId) => favorites.find(({ reference }) => reference.id === serviceId) ?? [],
  );
  const movedFavorites = new Set(reordered);
  return favorites.map((favorite) =>
    movedFavorites.has(favorite) ? (reordered.shift() ?? favorite) : favorite,
  );
}
