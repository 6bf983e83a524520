import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    left: spacing.xl,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.xl,
  },
  toast: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 480,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
