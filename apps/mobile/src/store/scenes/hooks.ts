import { getVisibleScenes, type VisibleScene } from '@/domain/scene/sceneSections';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue } from '@/store/hooks';

export function useVisibleScenes(homeId: string): VisibleScene[] {
  const { scenes, automations } = useStores();
  const sceneMeta = useRecordValue(scenes.record);
  const automationMeta = useRecordValue(automations.record);
  return getVisibleScenes(useHomeIndex(), homeId, sceneMeta, automationMeta);
}
