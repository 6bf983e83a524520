import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/Touchable';

import { useListRowStyles } from './ListRow.styles';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { ListRowIndicator } from './ListRowIndicator';

interface ListRowProps extends ListRowContentProps {
  /** A trailing node outside the row's touch target, so that it can be a control of its own. */
  accessory?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive and has no `accessory`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** `plain` belongs in a `RowGroup`; `card` draws its own border. */
  variant?: 'plain' | 'card';
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  accessory,
  onPress,
  onLongPress,
  hasChevron,
  isDisabled = false,
  isSelected = false,
  role = 'button',
  variant = 'plain',
  accessibilityLabel,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useListRowStyles();
  const { title, subtitle, value, isDestructive } = contentProps;
  const label = accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  const isCard = variant === 'card';
  const mainStyle = [styles.main, isCard && styles.cardMain, isDisabled && styles.disabled];

  return (
    <View style={[styles.row, isCard && styles.card, isCard && isSelected && styles.selectedCard]}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={label}
          aria-checked={role === 'button' ? undefined : isSelected}
          accessibilityState={role === 'button' ? { selected: isSelected } : undefined}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={mainStyle}
          testID={testID}
        >
          <ListRowContent {...contentProps} />
          <ListRowIndicator
            role={role}
            isSelected={isSelected}
            hasChevron={hasChevron ?? (!accessory && !isDestructive)}
          />
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={mainStyle} testID={testID}>
          <ListRowContent {...contentProps} />
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}
