import { createStylesHook, radius, sizes, spacing, typography } from '@/theme';

export const useSearchFieldStyles = createStylesHook(({ colors }) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  focused: { borderColor: colors.accent.solid },
  input: {
    color: colors.textPrimary,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
