import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppTheme, type Tone } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { useChipStyles } from './Chip.styles';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  tone?: Tone;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  tone = 'accent',
  isDisabled = false,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const styles = useChipStyles();
  const { colors } = useAppTheme();
  const color = isSelected ? colors.textPrimary : colors.textSecondary;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && { backgroundColor: colors[tone].tint, borderColor: colors[tone].onTint },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        align="center"
        style={[styles.label, !isSelected && styles.unselectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
