import { createStylesHook, radius, spacing } from '@/theme';

export const useAlarmCardStyles = createStylesHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.danger.solid,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1 },
}));
