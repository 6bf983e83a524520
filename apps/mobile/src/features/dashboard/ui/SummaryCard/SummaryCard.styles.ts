import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  headlineRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  headline: {
    flex: 1,
    justifyContent: 'center',
    marginVertical: -spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  footerButton: { marginBottom: -spacing.lg, marginTop: -spacing.md },
});
