import { StyleSheet } from 'react-native';

import { opacity, radius, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  target: { height: sizes.touchTarget + spacing.sm, padding: spacing.xs },
  swatch: { alignItems: 'center', borderRadius: radius.control, flex: 1, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
});
