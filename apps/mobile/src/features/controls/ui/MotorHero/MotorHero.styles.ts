import { createStylesHook, spacing } from '@/theme';

export const useMotorHeroStyles = createStylesHook(({ colors }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
  frame: {
    backgroundColor: colors.surface,
    borderRadius: spacing.sm,
    borderWidth: 3,
    height: 124,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    padding: spacing.xs,
    width: 132,
  },
  slats: { flex: 1, gap: 3 },
  slat: { borderRadius: spacing.xxs, flex: 1 },
}));
