import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', paddingBottom: spacing.xs },
  body: { flex: 1, justifyContent: 'space-between' },
  text: { gap: spacing.xxs },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
