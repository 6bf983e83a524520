import { StyleSheet } from 'react-native';

import { createStylesHook, typography } from '@/theme';

export const variantStyles = StyleSheet.create(typography);

export const useToneStyles = createStylesHook(({ colors }) => ({
  primary: { color: colors.textPrimary },
  secondary: { color: colors.textSecondary },
  accent: { color: colors.accent.solid },
  success: { color: colors.success.solid },
  cool: { color: colors.cool.solid },
  danger: { color: colors.danger.solid },
  warning: { color: colors.warningText },
  onSolid: { color: colors.textOnSolid },
}));

export const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
