import { createStylesHook, spacing } from '@/theme';

export const usePlanOptionStyles = createStylesHook(({ colors }) => ({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.md },
  selectedCard: { backgroundColor: colors.accent.tint, borderColor: colors.accent.solid },
  // At large text sizes the price wraps below the name.
  details: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
}));
