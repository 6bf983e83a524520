import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import { formatControlName, getControlIcon, getControlTone } from '@/features/controls';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex } from '@/store/hooks';
import { useAppTheme } from '@/theme';
import { IconButton } from '@/ui/IconButton';
import { ReorderRow } from '@/ui/ReorderList';

interface FavoriteRowProps {
  control: Control;
  isDragging: boolean;
  onDragStart: () => void;
  onMoveBy: (offset: 1 | -1) => void;
  onOpenMenu: () => void;
  onUnpin: () => void;
}

export function FavoriteRow({
  control,
  isDragging,
  onDragStart,
  onMoveBy,
  onOpenMenu,
  onUnpin,
}: FavoriteRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isNarrow } = useWindowLayout();
  const roomName = useHomeIndex().roomsById.get(control.roomId)?.name;
  const name = formatControlName(control, t);

  return (
    <ReorderRow
      icon={isNarrow ? undefined : getControlIcon(control)}
      iconTone={getControlTone(control)}
      title={name}
      subtitle={roomName}
      isDragging={isDragging}
      onPress={onOpenMenu}
      onDragStart={onDragStart}
      accessory={
        <IconButton
          icon="minus-circle-outline"
          variant="plain"
          color={colors.danger.solid}
          label={t('dashboard.favorites.unpin', { name })}
          onPress={onUnpin}
        />
      }
      handleProps={{
        accessible: true,
        role: 'button',
        'aria-label': t('dashboard.favorites.reorder', { name }),
        accessibilityActions: [
          { name: 'moveUp', label: t('dashboard.favorites.moveUp') },
          { name: 'moveDown', label: t('dashboard.favorites.moveDown') },
        ],
        onAccessibilityAction: ({ nativeEvent }) =>
          onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1),
        onAccessibilityTap: onOpenMenu,
        testID: `drag-${control.serviceId}`,
      }}
    />
  );
}
