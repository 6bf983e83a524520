import * as v from 'valibot';

import { createReference } from '@/domain/reference/references';
import { isSceneEmpty } from '@/domain/scene/sceneActions';
import {
  arrangeSceneMeta,
  refreshSceneMeta,
  replaceFolder,
  resolveFolderName,
  sceneMetaSchema,
  upsertSceneMeta,
  type SceneMeta,
  type ScenePlacement,
} from '@/domain/scene/sceneMeta';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

/** Folders, icons and order, which HomeKit does not hold. Commands resolve with whether they saved. */
export interface SceneMetaStore {
  record: StoredRecord<SceneMeta[]>;
  updateSceneMeta: (
    sceneId: string,
    changes: Partial<Pick<SceneMeta, 'folder' | 'icon'>>,
  ) => Promise<boolean>;
  /** `placements` are the home's visible scenes in their new order. */
  arrangeScenes: (homeId: string, placements: ScenePlacement[]) => Promise<boolean>;
  renameFolder: (homeId: string, folder: string, newFolder: string) => Promise<boolean>;
  /** Keeps the folder's scenes. */
  removeFolder: (homeId: string, folder: string) => Promise<boolean>;
  start: () => Unsubscribe;
}

export function createSceneMetaStore({ records, home }: CoreStores): SceneMetaStore {
  const record = records.createRecord<SceneMeta[]>({
    key: 'sceneMeta',
    version: 1,
    schema: v.array(sceneMetaSchema),
    defaultValue: [],
  });

  /** Gives every scene an entry, since the first entry would otherwise move its scene to the top. */
  function addMissingEntries(entries: SceneMeta[], homeId: string): SceneMeta[] {
    const index = home.getIndex();
    const knownIds = new Set(entries.map(({ reference }) => reference.id));
    const missingEntries = (index.homesById.get(homeId)?.scenes ?? [])
      .filter((scene) => scene.origin !== 'automationOwned' && !isSceneEmpty(scene))
      .filter((scene) => !knownIds.has(scene.id))
      .flatMap((scene) => createReference(index, 'scene', scene.id) ?? [])
      .map((reference) => ({ reference, folder: null, icon: null }));
    return [...entries, ...missingEntries];
  }

  return {
    record,
    async updateSceneMeta(sceneId, changes) {
      const reference = createReference(home.getIndex(), 'scene', sceneId);
      if (!reference) return false;
      return record.update((entries) => {
        const previousEntry = entries.find((entry) => entry.reference.id === sceneId);
        const { folder = null, icon = null } = { ...previousEntry, ...changes };
        return upsertSceneMeta(addMissingEntries(entries, reference.homeId), {
          reference,
          folder: folder && resolveFolderName(entries, reference.homeId, folder),
          icon,
        });
      });
    },
    arrangeScenes: (homeId, placements) =>
      record.update((entries) => arrangeSceneMeta(addMissingEntries(entries, homeId), placements)),
    renameFolder: (homeId, folder, newFolder) =>
      record.update((entries) => {
        const otherEntries = entries.filter((entry) => entry.folder !== folder);
        const resolvedFolder = resolveFolderName(otherEntries, homeId, newFolder);
        return replaceFolder(entries, homeId, folder, resolvedFolder);
      }),
    removeFolder: (homeId, folder) =>
      record.update((entries) => replaceFolder(entries, homeId, folder, null)),
    start: () =>
      home.subscribeToIndex((index) => {
        void record.update((entries) => refreshSceneMeta(index, entries));
      }),
  };
}
