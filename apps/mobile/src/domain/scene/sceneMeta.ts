import * as v from 'valibot';

import { groupBy } from '@/domain/collection/groupBy';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { foldText } from '@/domain/name/names';
import { refreshReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';

import { SCENE_ICONS } from './sceneIcons';

/** A scene's order is its index in the stored list, which spans every home. */
export const sceneMetaSchema = v.object({
  reference: referenceSchemas.scene,
  folder: v.nullable(v.string()),
  /** Null when the icon follows the scene's name. */
  icon: v.fallback(v.nullable(v.picklist(SCENE_ICONS)), null),
});

export type SceneMeta = v.InferOutput<typeof sceneMetaSchema>;

export interface ScenePlacement {
  sceneId: string;
  folder: string | null;
}

export function refreshSceneMeta(index: HomeIndex, entries: SceneMeta[]): SceneMeta[] {
  const refreshedEntries = entries.map((entry) => ({
    ...entry,
    reference: refreshReference(index, entry.reference),
  }));
  return [...new Map(refreshedEntries.map((entry) => [entry.reference.id, entry])).values()];
}

/** The spelling that the home already uses for `folder`, ignoring case and accents. */
export function resolveFolderName(entries: SceneMeta[], homeId: string, folder: string): string {
  const match = entries.find(
    (entry) =>
      entry.reference.homeId === homeId && foldText(entry.folder ?? '') === foldText(folder),
  );
  return match?.folder ?? folder;
}

/** Folders are ordered by their first scene, so each folder's entries must stay adjacent. */
function groupByFolder(entries: SceneMeta[]): SceneMeta[] {
  const getKey = ({ reference, folder }: SceneMeta): string =>
    `${reference.homeId}/${folder ?? ''}`;
  return [...groupBy(entries, getKey).values()].flat();
}

/** Adds or replaces the scene's entry. A scene that changes folder becomes last in the new one. */
export function upsertSceneMeta(entries: SceneMeta[], entry: SceneMeta): SceneMeta[] {
  const previousEntry = entries.find(({ reference }) => reference.id === entry.reference.id);
  if (previousEntry?.folder === entry.folder) {
    return entries.map((other) => (other === previousEntry ? entry : other));
  }
  return groupByFolder([...entries.filter((other) => other !== previousEntry), entry]);
}

/** A `newFolder` of null removes the folder and keeps its scenes. An existing one merges the two. */
export function replaceFolder(
  entries: SceneMeta[],
  homeId: string,
  folder: string,
  newFolder: string | null,
): SceneMeta[] {
  return groupByFolder(
    entries.map((entry) =>
      entry.reference.homeId === homeId && entry.folder === folder
        ? { ...entry, folder: newFolder }
        : entry,
    ),
  );
}

/** Applies the order and the folders of `placements`. Other entries follow in their own order. */
export function arrangeSceneMeta(entries: SceneMeta[], placements: ScenePlacement[]): SceneMeta[] {
  const remainingEntries = new Map(entries.map((entry) => [entry.reference.id, entry]));
  const placedEntries = placements.flatMap(({ sceneId, folder }) => {
    const entry = remainingEntries.get(sceneId);
    remainingEntries.delete(sceneId);
    return entry ? [{ ...entry, folder }] : [];
  });
  return groupByFolder([...placedEntries, ...remainingEntries.values()]);
}
