export { AppThemeContext, appThemes, useAppTheme } from './AppTheme';
export { createStylesHook } from './createStylesHook';
export { fontAssets } from './fontAssets';
export {
  colorTemperatureGradient,
  durationsMs,
  fontFamilies,
  MAX_BODY_FONT_SCALE,
  opacity,
  radius,
  sizes,
  spacing,
  typography,
  type Palette,
  type Tone,
} from './tokens';
export { getCardSurfaceStyle } from './getCardSurfaceStyle';
