import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  messageCard: { paddingHorizontal: spacing.xxl + spacing.md },
  skeletonMetrics: { flexDirection: 'row', gap: spacing.sm },
  skeletonMetric: { flex: 1 },
});
