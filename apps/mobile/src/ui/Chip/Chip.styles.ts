import { createStylesHook, fontFamilies, opacity, radius, sizes, spacing } from '@/theme';

export const useChipStyles = createStylesHook(({ colors }) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs + spacing.xxs,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, fontSize: 15 },
  unselectedLabel: { fontFamily: fontFamilies.medium },
  disabled: { opacity: opacity.disabled },
}));
