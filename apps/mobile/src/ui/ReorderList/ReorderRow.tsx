import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { styles } from './ReorderList.styles';

interface ReorderRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'iconTone' | 'accessory' | 'onPress'
> {
  isDragging: boolean;
  onDragStart: () => void;
  /** The accessibility props and `testID` of the handle. */
  handleProps: ViewProps;
}

export function ReorderRow({
  accessory,
  isDragging,
  onDragStart,
  handleProps,
  ...rowProps
}: ReorderRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <ListRow
        {...rowProps}
        variant="card"
        isSelected={isDragging}
        onLongPress={onDragStart}
        accessory={
          <>
            {accessory}
            <View
              {...handleProps}
              onStartShouldSetResponder={() => true}
              onResponderGrant={onDragStart}
              style={styles.handle}
            >
              <Icon name="drag-horizontal-variant" size={24} color={colors.textSecondary} />
            </View>
          </>
        }
      />
    </View>
  );
}
