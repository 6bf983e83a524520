import { createStylesHook, radius, sizes, spacing } from '@/theme';

export const useButtonStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.accent.solid },
  secondary: { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1 },
  destructive: { backgroundColor: colors.danger.solid },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  disabled: { backgroundColor: colors.surfaceInset, borderColor: colors.divider, borderWidth: 1 },
  label: { flexShrink: 1 },
}));
