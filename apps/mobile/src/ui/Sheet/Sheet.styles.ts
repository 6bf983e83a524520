import { StyleSheet } from 'react-native';

import { createStylesHook, radius, spacing } from '@/theme';

export const useSheetStyles = createStylesHook(({ colors }) => ({
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  handle: { alignItems: 'center', paddingBottom: spacing.lg, paddingTop: spacing.sm },
  grabber: { backgroundColor: colors.outline, borderRadius: radius.pill, height: 4, width: 40 },
  content: { gap: spacing.lg },
  body: { gap: spacing.lg, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xl },
  header: { gap: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
