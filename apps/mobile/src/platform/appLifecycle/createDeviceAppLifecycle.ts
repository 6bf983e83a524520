import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      let isInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'inactive') {
          listener('deactivated');
        } else if (appState === 'background') {
          isInBackground = true;
          listener('backgrounded');
        } else if (appState === 'active') {
          listener('activated');
          if (isInBackground) listener('foregrounded');
          isInBackground = false;
        }
      });
      return () => subscription.remove();
    },
  };
}
