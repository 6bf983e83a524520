import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ControlPrompts } from '@/features/controls';
import { HomeAccessGate } from '@/features/onboarding';
import { SceneResultSheet } from '@/features/scenes';
import { CrashScreen, RootStack } from '@/features/shell';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { OverlayProvider } from '@/providers/OverlayProvider';
import { StoresProvider } from '@/providers/StoresProvider';

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppearanceProvider>
      <CrashScreen onRetry={() => void retry()} />
    </AppearanceProvider>
  );
}

export default function AppRootLayout(): ReactElement {
  return (
    <StoresProvider>
      <AppearanceProvider>
        <OverlayProvider>
          <HomeAccessGate>
            <RootStack />
            <SceneResultSheet />
            <ControlPrompts />
          </HomeAccessGate>
        </OverlayProvider>
      </AppearanceProvider>
    </StoresProvider>
  );
}
