import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Control } from '@/domain/control/types';
import { formatControlName, getControlIcon, getControlTone } from '@/features/controls';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex } from '@/store/hooks';
import { useAppTheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';

import { styles } from './FavoritesEditor.styles';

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
    <View style={styles.row}>
      <ListRow
        variant="card"
        icon={isNarrow ? undefined : getControlIcon(control)}
        iconTone={getControlTone(control)}
        title={name}
        subtitle={roomName}
        isSelected={isDragging}
        onPress={onOpenMenu}
        onLongPress={onDragStart}
        accessory={
          <>
            <IconButton
              icon="minus-circle-outline"
              variant="plain"
              color={colors.danger.solid}
              label={t('dashboard.favorites.unpin', { name })}
              onPress={onUnpin}
            />
            <Pressable
              role="button"
              aria-label={t('dashboard.favorites.reorder', { name })}
              accessibilityActions={[
                { name: 'moveUp', label: t('dashboard.favorites.moveUp') },
                { name: 'moveDown', label: t('dashboard.favorites.moveDown') },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
              onAccessibilityTap={onOpenMenu}
              onPressIn={onDragStart}
              style={styles.handle}
            >
              <Icon name="drag-horizontal-variant" size={24} color={colors.textSecondary} />
            </Pressable>
          </>
        }
      />
    </View>
  );
}
