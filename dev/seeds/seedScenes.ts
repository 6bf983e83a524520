import type { AutomationMeta } from '@/domain/automation/automationMeta';
import { createHomeIndex } from '@/domain/home/HomeIndex';
import { createReference } from '@/domain/reference/references';
import type { SceneIcon } from '@/domain/scene/sceneIcons';
import type { SceneMeta } from '@/domain/scene/sceneMeta';
import { createAppStores } from '@/store/createAppStores';

import type { SeedContext } from './SeedContext';

const SAMPLE_SCENES: { sceneId: string; folder: string; icon: SceneIcon }[] = [
  { sceneId: 'morning', folder: 'Every day', icon: 'weather-sunset-up' },
  { sceneId: 'evening', folder: 'Every day', icon: 'weather-sunset-down' },
  { sceneId: 'night', folder: 'Every day', icon: 'weather-night' },
  { sceneId: 'leaving', folder: 'Every day', icon: 'exit-run' },
  { sceneId: 'film', folder: 'Weekend', icon: 'movie-open-outline' },
  { sceneId: 'dinner', folder: 'Weekend', icon: 'silverware-fork-knife' },
];

const SAMPLE_BACKING_SCENES = [
  { automationId: 'porch-light-on', sceneId: 'porch-light-targets' },
  { automationId: 'weekend-blinds', sceneId: 'weekend-blinds-targets' },
];

/** Stores folders, icons and backing scenes for those sample scenes that `homes` contain. */
export async function seedScenes({ homes, dependencies }: SeedContext): Promise<void> {
  const index = createHomeIndex(homes);
  const sceneMeta = SAMPLE_SCENES.flatMap(({ sceneId, folder, icon }): SceneMeta[] => {
    const reference = createReference(index, 'scene', sceneId);
    return reference ? [{ reference, folder, icon }] : [];
  });
  const automationMeta = SAMPLE_BACKING_SCENES.flatMap(
    ({ automationId, sceneId }): AutomationMeta[] => {
      const reference = createReference(index, 'automation', automationId);
      const backingScene = createReference(index, 'scene', sceneId);
      return reference && backingScene ? [{ reference, backingScene }] : [];
    },
  );

  const { scenes, automations } = createAppStores(dependencies);
  await scenes.record.update(() => sceneMeta);
  await automations.record.update(() => automationMeta);
}
