import type { ViewStyle } from 'react-native';

import { radius, type Palette } from './tokens';

/** The flat, bordered surface that cards and tiles share. */
export function getCardSurfaceStyle(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderWidth: 1,
  };
}
