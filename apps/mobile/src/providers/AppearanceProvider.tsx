import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n } from '@/i18n/createI18n';
import { AppThemeContext, appThemes, fontAssets, fontFamilies, type Palette } from '@/theme';

const FONTS = {
  [fontFamilies.regular]: fontAssets.regular,
  [fontFamilies.medium]: fontAssets.medium,
  [fontFamilies.semiBold]: fontAssets.semiBold,
  [fontFamilies.icons]: fontAssets.icons,
};

function createNavigationTheme(baseTheme: Theme, colors: Palette): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent.solid,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.danger.solid,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, appThemes.light.colors),
  dark: createNavigationTheme(DarkTheme, appThemes.dark.colors),
};

/** Provides the theme and the strings, and holds the splash screen until the fonts have loaded. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [i18n] = useState(createI18n);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app continues with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <AppThemeContext value={appThemes[scheme]}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </AppThemeContext>
    </I18nextProvider>
  );
}
