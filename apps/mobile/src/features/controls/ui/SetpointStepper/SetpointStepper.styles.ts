import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row' },
  value: { minWidth: 60 },
});
