import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  headingText: { flex: 1 },
});
