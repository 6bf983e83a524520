import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  grid: { gap: spacing.md, marginTop: spacing.sm },
});
