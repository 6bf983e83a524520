import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  // The row is as tall as a touch target. The negative margins take that height from the gaps.
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.md,
    marginTop: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  action: { justifyContent: 'flex-end', paddingRight: 0 },
});
