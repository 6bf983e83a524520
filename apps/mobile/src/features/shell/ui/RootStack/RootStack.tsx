import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { durationsMs } from '@/theme';

export function RootStack(): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        // A native modal would cover the app's sheets and toasts, so the paywall only moves like one.
        animation: route.name === 'paywall' ? 'slide_from_bottom' : 'default',
        animationDuration: durationsMs.slow,
      })}
    />
  );
}
