import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
