import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  skeletonMetrics: { flexDirection: 'row', gap: spacing.sm },
  skeletonMetric: { flex: 1 },
});
