import { createStylesHook, getCardSurfaceStyle, spacing } from '@/theme';

export const useCardStyles = createStylesHook(({ colors }) => ({
  card: {
    ...getCardSurfaceStyle(colors),
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
