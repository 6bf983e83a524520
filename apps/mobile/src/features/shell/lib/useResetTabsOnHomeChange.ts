import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useSelectedHome } from '@/store/hooks';

/** Returns every tab to its first screen, since an open detail belongs to the previous home. */
export function useResetTabsOnHomeChange(navigation: BottomTabBarProps['navigation']): void {
  const homeId = useSelectedHome()?.id;
  const previousHomeIdRef = useRef(homeId);

  useEffect(() => {
    if (previousHomeIdRef.current === homeId) return;
    previousHomeIdRef.current = homeId;
    const { routes, index } = navigation.getState();
    const focusedRoutes = routes.slice(index, index + 1).map(({ key, name }) => ({ key, name }));
    // The navigator recreates the routes that are missing from a partial state.
    navigation.dispatch(CommonActions.reset({ index: 0, routes: focusedRoutes }));
  }, [homeId, navigation]);
}
