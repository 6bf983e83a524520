import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list measures each cell to place a dragged row, so the gap has to be inside the cell.
  row: { paddingBottom: spacing.sm },
  handle: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    width: sizes.touchTarget,
  },
});
