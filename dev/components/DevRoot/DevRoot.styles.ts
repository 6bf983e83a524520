import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  root: { flex: 1 },
  error: { margin: 24, marginTop: 80, fontSize: 16 },
});
