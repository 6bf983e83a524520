import { StyleSheet } from 'react-native';

import { opacity, radius, spacing, typography } from '@/theme';

const HALO_SIZE = 112;
const BUTTON_SIZE = 88;

export const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm },
  emblem: { alignItems: 'center', height: HALO_SIZE, justifyContent: 'center', width: HALO_SIZE },
  halo: {
    borderRadius: radius.pill,
    height: HALO_SIZE,
    position: 'absolute',
    width: HALO_SIZE,
  },
  disc: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    width: BUTTON_SIZE,
  },
  // One line height for both text sizes, so that the card keeps its height as the state changes.
  state: { lineHeight: typography.display.lineHeight },
  disabled: { opacity: opacity.disabled },
});
