import { useTranslation } from 'react-i18next';

import type { Scene } from '@/domain/home/types';
import { isReportSuccessful } from '@/domain/scene/sceneReport';
import { convertTargetToWrite, resolveSceneTargets } from '@/domain/scene/sceneTargets';
import { useUndoToast } from '@/features/undo';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';
import { useToast } from '@/ui/Toast';

import { formatReportTitle } from './formatReport';

/** Returns a function that runs a scene, presents any failures, and then offers to undo it. */
export function useSceneRunner(): (scene: Scene) => Promise<void> {
  const { t } = useTranslation();
  const { home, scenes } = useStores();
  const showToast = useToast();
  const { prepareUndo } = useUndoToast();
  const { playSuccess, playError } = useHaptics();

  return async (scene) => {
    const targets = resolveSceneTargets(home.getIndex(), scene.actions);
    const offerUndo = prepareUndo(targets.map(convertTargetToWrite));
    const result = await scenes.runScene(scene.id);
    if (result.status === 'interrupted') {
      showToast({ message: t('scenes.result.interrupted', { name: scene.name }) });
    }
    if (result.status !== 'completed') return;

    if (isReportSuccessful(result.report)) {
      playSuccess();
      offerUndo(formatReportTitle(result.report, t));
    } else {
      playError();
      offerUndo(formatReportTitle(await scenes.presentReport(result.report), t));
    }
  };
}
