import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list measures each row, so the gap has to be part of the row.
  row: { paddingBottom: spacing.sm },
  handle: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  heading: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  headingText: { flex: 1 },
});
