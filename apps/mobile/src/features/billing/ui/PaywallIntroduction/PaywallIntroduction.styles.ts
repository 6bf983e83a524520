import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 320 },
});
