import { createStylesHook, fontFamilies, radius, sizes, spacing } from '@/theme';

const DAY_SIZE = 26;

export const useAutomationCardStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0 },
  selectedCard: { borderColor: colors.accent.solid },
  top: { flexDirection: 'row' },
  heading: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  action: { fontFamily: fontFamilies.medium },
  switch: { paddingRight: spacing.lg, paddingTop: spacing.lg },
  bottom: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    rowGap: spacing.xs,
  },
  status: { flexShrink: 1 },
  origin: { width: '100%' },
  days: { flexDirection: 'row', gap: spacing.xxs },
  day: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: DAY_SIZE,
    justifyContent: 'center',
    width: DAY_SIZE,
  },
  chosenDay: { backgroundColor: colors.accent.tint },
}));
