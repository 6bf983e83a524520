import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  filters: { marginHorizontal: -spacing.xl },
  filterContent: { paddingHorizontal: spacing.xl },
  // Stays near the top, where the keyboard does not cover it.
  emptyState: { minHeight: 260 },
});
