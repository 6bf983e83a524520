import { StyleSheet } from 'react-native';

import { appThemes, sizes, spacing, typography } from '@/theme';

const { colors } = appThemes.dark;

export const styles = StyleSheet.create({
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    backgroundColor: colors.surfaceInset,
  },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { ...typography.caption, color: colors.textSecondary, textDecorationLine: 'underline' },
});
