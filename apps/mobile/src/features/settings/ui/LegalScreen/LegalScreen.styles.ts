import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row' },
  summaryText: { flex: 1 },
  section: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
