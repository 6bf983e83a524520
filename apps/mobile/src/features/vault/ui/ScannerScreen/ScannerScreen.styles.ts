import { StyleSheet } from 'react-native';

import { radius } from '@/theme';
import { palettes } from '@/theme/tokens';

export const styles = StyleSheet.create({
  camera: {
    backgroundColor: palettes.dark.surface,
    borderRadius: radius.sheet,
    flexGrow: 1,
    minHeight: 240,
    overflow: 'hidden',
  },
  viewfinder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Room for the longest message, so that the preview does not resize when the message changes.
  message: { justifyContent: 'center', minHeight: 76 },
});
