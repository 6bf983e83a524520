import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { useIconButtonStyles } from './IconButton.styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'inset' | 'plain';
  color?: string;
  isDisabled?: boolean;
  isSelected?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
  isSelected,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useIconButtonStyles();

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
      testID={testID}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
