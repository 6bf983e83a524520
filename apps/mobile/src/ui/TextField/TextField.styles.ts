import { createStylesHook, radius, sizes, spacing, typography } from '@/theme';

export const useTextFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  readOnly: {
    backgroundColor: colors.surfaceInset,
    borderColor: colors.divider,
    color: colors.textSecondary,
  },
  focused: {
    borderColor: colors.accent.solid,
    outlineColor: colors.accent.solid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger.solid, outlineColor: colors.danger.solid },
}));
