import { StyleSheet } from 'react-native';

import { appThemes, useAppTheme, type AppTheme } from './AppTheme';

/** Builds one style sheet per color scheme at module load, so a render allocates no styles. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(appThemes.light)),
    dark: StyleSheet.create(buildStyles(appThemes.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useAppTheme().scheme];
  };
}
