import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  cursorLabel: { alignSelf: 'flex-start', maxWidth: '100%' },
});
