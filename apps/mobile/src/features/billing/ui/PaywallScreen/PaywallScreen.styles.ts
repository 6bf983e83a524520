import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: spacing.lg, maxWidth: 440, width: '100%' },
  centeredColumn: { marginVertical: 'auto' },
  fullHeightColumn: { flexGrow: 1 },
});
