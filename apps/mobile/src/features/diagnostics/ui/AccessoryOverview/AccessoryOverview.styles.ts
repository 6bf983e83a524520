import { createStylesHook, spacing } from '@/theme';

export const useAccessoryOverviewStyles = createStylesHook(({ colors }) => ({
  root: { gap: spacing.md },
  identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  names: { flex: 1 },
  divider: { backgroundColor: colors.divider, height: 1 },
  fact: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  factValue: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
}));
