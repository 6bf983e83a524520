import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  // Narrower than the screen padding, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.md,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 3, height: 28, borderRadius: radius.pill, opacity: 0.5 },
  backdrop: { flex: 1, alignItems: 'flex-end' },
  panel: { flex: 1, width: '100%', maxWidth: 440 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: 0 },
  choice: { gap: spacing.sm },
});
