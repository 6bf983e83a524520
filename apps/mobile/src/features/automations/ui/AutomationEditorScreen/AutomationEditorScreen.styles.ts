import { createStylesHook, radius, sizes, spacing } from '@/theme';

export const useAutomationEditorStyles = createStylesHook(({ colors }) => ({
  timeCard: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // The outset cancels the padding of the outer targets.
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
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
