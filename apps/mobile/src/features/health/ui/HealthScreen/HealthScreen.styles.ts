import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  allWell: { flexGrow: 1, minHeight: 300 },
});
