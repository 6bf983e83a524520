import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { useButtonStyles } from './Button.styles';

/** A button that a container renders on behalf of its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useButtonStyles();
  const { colors } = useAppTheme();
  const enabledColor = {
    primary: colors.textOnSolid,
    secondary: colors.textPrimary,
    destructive: colors.textOnSolid,
    text: colors.accent.solid,
  }[variant];
  const color = isDisabled ? colors.textSecondary : enabledColor;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
