import { createStylesHook, fontFamilies, radius, sizes, spacing } from '@/theme';

export const useTabItemStyles = createStylesHook(({ colors }) => ({
  bottomBar: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  rail: {
    alignItems: 'center',
    borderRadius: radius.control,
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  sidebar: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
  },
  selected: { backgroundColor: colors.accent.tint },
  compactLabel: { fontSize: 11 },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
  unselectedLabel: { fontFamily: fontFamilies.medium },
}));
