import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { VisibleScene } from '@/domain/scene/sceneSections';
import { useAppTheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { styles } from './SceneArrangeScreen.styles';

interface DraggableSceneRowProps {
  scene: VisibleScene;
  isDragging: boolean;
  onDragStart: () => void;
  onOpenMenu: () => void;
}

/** The handle is hidden from assistive technology, since the row's menu makes the same moves. */
export function DraggableSceneRow({
  scene,
  isDragging,
  onDragStart,
  onOpenMenu,
}: DraggableSceneRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <ListRow
        variant="card"
        title={scene.name}
        icon={scene.icon}
        iconTone="accent"
        isSelected={isDragging}
        onPress={onOpenMenu}
        onLongPress={onDragStart}
        accessory={
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPressIn={onDragStart}
            style={styles.handle}
            testID={`drag-${scene.id}`}
          >
            <Icon name="drag-horizontal-variant" size={24} color={colors.textSecondary} />
          </Pressable>
        }
      />
    </View>
  );
}
