import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/theme';
import { palettes } from '@/theme/tokens';

export const QR_SIZE = 184;

/** Dark on white in both color schemes, because some scanners cannot read an inverted code. */
export const QR_COLORS = {
  color: palettes.light.textPrimary,
  backgroundColor: palettes.light.surface,
};

export const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xl },
  content: { alignItems: 'center', gap: spacing.sm },
  quietZone: {
    backgroundColor: QR_COLORS.backgroundColor,
    borderRadius: radius.control,
    padding: spacing.xl + spacing.xs,
  },
  text: { gap: spacing.xxs },
  digits: { letterSpacing: 0.5 },
});
