import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Scene } from '@/domain/home/types';
import { isSceneActive, resolveSceneTargets } from '@/domain/scene/sceneTargets';
import { formatActionCount } from '@/features/targets';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useLiveValues } from '@/store/hooks';

interface SceneStatus {
  isActive: boolean;
  /** From 0 to 1, or null unless the scene is running. */
  progress: number | null;
  statusText: string;
}

export function useSceneStatus(scene: Scene): SceneStatus {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const targets = resolveSceneTargets(index, scene.actions);
  const isActive = useLiveValues((values) => isSceneActive(targets, values));
  const progress = useStore(useStores().scenes.runState, (runs) => runs[scene.id] ?? null);

  if (progress !== null) return { isActive: false, progress, statusText: t('scenes.running') };
  const statusText = isActive ? t('scenes.active') : formatActionCount(scene, index, t);
  return { isActive, progress, statusText };
}
