import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  codeInput: { fontVariant: ['tabular-nums'] },
});
