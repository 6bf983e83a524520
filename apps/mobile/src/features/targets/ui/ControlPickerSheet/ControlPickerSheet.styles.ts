import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingLeft: 0 },
});
