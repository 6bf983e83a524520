import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  root: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
    paddingTop: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.xs, marginTop: spacing.sm, maxWidth: '100%', minWidth: 212 },
});
