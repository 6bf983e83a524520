import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  banner: { flexDirection: 'row', paddingVertical: spacing.md },
  content: { flex: 1 },
  text: { gap: spacing.xxs, paddingVertical: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
    paddingLeft: 0,
  },
});
