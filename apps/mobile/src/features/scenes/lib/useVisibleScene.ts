import type { VisibleScene } from '@/domain/scene/sceneSections';
import { useHomeIndex } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';

export function useVisibleScene(sceneId: string | undefined): VisibleScene | undefined {
  const homeId = useHomeIndex().scenesById.get(sceneId ?? '')?.homeId;
  return useVisibleScenes(homeId ?? '').find(({ id }) => id === sceneId);
}
