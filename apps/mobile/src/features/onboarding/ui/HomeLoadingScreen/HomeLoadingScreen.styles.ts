import { createStylesHook, spacing } from '@/theme';

export const useHomeLoadingStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1, overflow: 'hidden' },
  content: { gap: spacing.lg },
  title: { marginBottom: spacing.md, marginTop: spacing.xs },
  metrics: { flexDirection: 'row', gap: spacing.sm },
  metric: { flex: 1 },
}));
