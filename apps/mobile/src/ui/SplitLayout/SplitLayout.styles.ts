import { createStylesHook } from '@/theme';

export const useSplitLayoutStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightColor: colors.divider, borderRightWidth: 1, width: 320 },
  expandedListPane: { width: 360 },
  detailPane: { flex: 1 },
}));
