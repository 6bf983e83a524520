import { useTranslation } from 'react-i18next';

import type { ScenePlacement } from '@/domain/scene/sceneMeta';
import { useStores } from '@/store/contexts';
import type { MenuAction } from '@/ui/ActionMenuSheet';

const MOVES = [
  { labelKey: 'scenes.arrange.moveUp', icon: 'arrow-up', offset: -1 },
  { labelKey: 'scenes.arrange.moveDown', icon: 'arrow-down', offset: 1 },
] as const;

/** "Move up" and "Move down". `getPlacements` returns null for a move that is not possible. */
export function useMoveActions(
  homeId: string,
  getPlacements: (offset: 1 | -1) => ScenePlacement[] | null,
): MenuAction[] {
  const { t } = useTranslation();
  const { arrangeScenes } = useStores().scenes;

  return MOVES.map(({ labelKey, icon, offset }) => {
    const placements = getPlacements(offset);
    return {
      label: t(labelKey),
      icon,
      isDisabled: placements === null,
      onPress: () => void arrangeScenes(homeId, placements ?? []),
    };
  });
}
