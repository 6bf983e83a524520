import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  iconGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // Six to a row, or five where six would touch.
  iconOption: { alignItems: 'center', minWidth: sizes.touchTarget + spacing.sm, width: '16.66%' },
});
