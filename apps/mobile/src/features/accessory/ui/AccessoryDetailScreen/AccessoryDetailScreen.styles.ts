import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 310;

export const styles = StyleSheet.create({
  // The second column wraps below the first unless the pane has room for both.
  columns: { alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexBasis: MIN_COLUMN_WIDTH, flexGrow: 1, flexShrink: 1, gap: spacing.lg },
  upgradeHeader: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  upgradeText: { flex: 1 },
});
