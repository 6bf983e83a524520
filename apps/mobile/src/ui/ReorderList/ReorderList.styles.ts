import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

/** From the leading edge of a handle to the trailing edge of its row. */
export const HANDLE_COLUMN_WIDTH = sizes.touchTarget + spacing.xs;

export const styles = StyleSheet.create({
  column: { alignSelf: 'center', flex: 1, width: '100%' },
  list: { flex: 1 },
  // The list measures each cell to position a dragged row, so the gap has to be inside the cell.
  row: { paddingBottom: spacing.sm },
  handle: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    width: sizes.touchTarget,
  },
});
