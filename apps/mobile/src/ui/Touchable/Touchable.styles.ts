import { StyleSheet } from 'react-native';

import { opacity } from '@/theme';

export const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
});
