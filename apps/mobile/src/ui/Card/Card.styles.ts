import { createStylesHook, radius, spacing } from '@/theme';

export const useCardStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
