import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  checkout: { gap: spacing.md, marginTop: 'auto' },
});
