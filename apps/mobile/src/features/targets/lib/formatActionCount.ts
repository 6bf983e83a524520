import type { TFunction } from 'i18next';

import { getAccessoryIds, type HomeIndex } from '@/domain/home/HomeIndex';
import type { ActionSet } from '@/domain/scene/sceneActions';

/** "8 accessories", or "1 action" when no action names an accessory. */
export function formatActionCount(actionSet: ActionSet, index: HomeIndex, t: TFunction): string {
  const count = getAccessoryIds(index, actionSet.actions).length;
  return count > 0
    ? t('scenes.accessoryCount', { count })
    : t('scenes.otherActionCount', { count: actionSet.unsupportedActionCount });
}
