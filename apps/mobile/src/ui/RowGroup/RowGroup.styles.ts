import { createStylesHook, radius, spacing } from '@/theme';

export const useRowGroupStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden' },
  caption: { paddingHorizontal: spacing.xs },
  divider: { backgroundColor: colors.divider, height: 1, marginHorizontal: spacing.lg },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  lastItem: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
  },
}));
