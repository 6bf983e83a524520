import { createStylesHook, spacing } from '@/theme';

export const useSkeletonStyles = createStylesHook(({ colors }) => ({
  block: { backgroundColor: colors.divider, opacity: 0.7 },
  rows: { gap: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', paddingVertical: 14 },
  rowText: { flex: 1, gap: spacing.sm },
  tile: { gap: 11, padding: 14 },
}));
