import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  // The height of the revealed card, so that unlocking does not resize it.
  card: {
    alignItems: 'center',
    gap: spacing.xl,
    justifyContent: 'center',
    minHeight: 335,
    padding: spacing.xl,
  },
  text: { gap: spacing.xs, maxWidth: 360 },
  button: { minWidth: 180 },
});
