import { createStylesHook, radius, sizes, spacing } from '@/theme';

export const useAutomationEditorStyles = createStylesHook(({ colors }) => ({
  timeCard: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  // The outset makes room for seven full touch targets on a 393 pt phone.
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm - 1 },
  dayTarget: { minHeight: sizes.touchTarget, padding: spacing.xs },
  inlineDayTarget: { flex: 1 },
  wrappedDayTarget: { width: '25%' },
  day: {
    alignItems: 'center',
    backgroundColor: colors.surfaceInset,
    borderRadius: radius.pill,
    flexGrow: 1,
    justifyContent: 'center',
  },
  chosenDay: { backgroundColor: colors.accent.solid },
}));
