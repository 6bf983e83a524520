import { getBackingSceneIds, type AutomationMeta } from '@/domain/automation/automationMeta';
import { groupBy } from '@/domain/collection/groupBy';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Scene } from '@/domain/home/types';
import { resolveReference } from '@/domain/reference/references';

import { isSceneEmpty } from './sceneActions';
import { suggestSceneIcon, type SceneIcon } from './sceneIcons';
import type { SceneMeta } from './sceneMeta';

export interface VisibleScene extends Scene {
  folder: string | null;
  icon: SceneIcon;
}

interface SceneSection {
  folder: string | null;
  scenes: VisibleScene[];
}

/** Folders in the order of their first scene, then the scenes that have no folder. */
export function groupScenesByFolder(scenes: VisibleScene[]): SceneSection[] {
  return [...groupBy(scenes, (scene) => scene.folder)]
    .map(([folder, folderScenes]) => ({ folder, scenes: folderScenes }))
    .sort((first, second) => Number(first.folder === null) - Number(second.folder === null));
}

/** The home's scenes in display order, without empty ones and those private to an automation. */
export function getVisibleScenes(
  index: HomeIndex,
  homeId: string,
  sceneMeta: SceneMeta[],
  automationMeta: AutomationMeta[],
): VisibleScene[] {
  const backingSceneIds = getBackingSceneIds(index, homeId, automationMeta);
  const entriesBySceneId = new Map(
    sceneMeta.map((entry, order) => [
      resolveReference(index, entry.reference),
      { ...entry, order },
    ]),
  );
  const getOrder = ({ id }: Scene): number => entriesBySceneId.get(id)?.order ?? sceneMeta.length;

  const scenes = (index.homesById.get(homeId)?.scenes ?? [])
    .filter((scene) => scene.origin !== 'automationOwned' && !backingSceneIds.has(scene.id))
    .filter((scene) => !isSceneEmpty(scene))
    .sort((first, second) => getOrder(first) - getOrder(second))
    .map((scene) => {
      const entry = entriesBySceneId.get(scene.id);
      const icon = entry?.icon ?? suggestSceneIcon(scene.name);
      return { ...scene, folder: entry?.folder ?? null, icon };
    });
  return groupScenesByFolder(scenes).flatMap((section) => section.scenes);
}
