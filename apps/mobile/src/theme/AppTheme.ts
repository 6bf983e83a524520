import { createContext, useContext } from 'react';

import { palettes, type ColorScheme, type Palette } from './tokens';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
}

export const appThemes: Record<ColorScheme, AppTheme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

export const AppThemeContext = createContext(appThemes.light);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
