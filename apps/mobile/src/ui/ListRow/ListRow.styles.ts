import { createStylesHook, getCardSurfaceStyle, opacity, spacing } from '@/theme';

export const useListRowStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  card: {
    ...getCardSurfaceStyle(colors),
  },
  selectedCard: { backgroundColor: colors.accent.tint, borderColor: colors.accent.border },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cardMain: { minHeight: 68 },
  disabled: { opacity: opacity.disabled },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  accessory: {
    alignItems: 'center',
    flexDirection: 'row',
    marginLeft: -spacing.sm,
    paddingRight: spacing.md,
  },
}));
