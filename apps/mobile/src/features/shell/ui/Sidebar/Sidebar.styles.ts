import { createStylesHook, sizes, spacing } from '@/theme';

export const useSidebarStyles = createStylesHook(({ colors }) => ({
  sidebar: {
    backgroundColor: colors.surface,
    borderRightColor: colors.divider,
    borderRightWidth: 1,
    gap: spacing.md,
  },
  expanded: { paddingHorizontal: spacing.md, width: 220 },
  rail: { paddingHorizontal: spacing.xs + spacing.xxs, width: 84 },
  header: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  mark: { alignItems: 'center' },
  items: { gap: spacing.xs },
}));
