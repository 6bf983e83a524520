import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  footer: { marginTop: spacing.sm },
});
