import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  report: { gap: spacing.sm },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
