import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  roomHeader: { paddingBottom: spacing.sm },
  laterRoomHeader: { paddingTop: spacing.xl },
  laterCard: { paddingTop: spacing.sm },
});
