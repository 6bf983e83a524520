import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 28 },
  largeTextRow: { alignItems: 'flex-start', flexDirection: 'column', gap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
});
