import { createStylesHook, radius, spacing } from '@/theme';

export const useMetricCellStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    backgroundColor: colors.background,
    borderRadius: radius.control,
    flexBasis: 92,
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  narrowCell: { flexBasis: 'auto', paddingLeft: spacing.sm },
  fullWidthCell: { flexBasis: '100%' },
}));
