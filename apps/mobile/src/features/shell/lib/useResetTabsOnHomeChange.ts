import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useSelectedHome } from '@/store/hooks';

/** Returns the other tabs to their first screen, since their details belong to the previous home. */
export function useResetTabsOnHomeChange(
  navigation: BottomTabBarProps['navigation'],
  { routes, index: focusedIndex }: BottomTabBarProps['state'],
): void {
  const homeId = useSelectedHome()?.id;
  const previousHomeIdRef = useRef(homeId);

  useEffect(() => {
    if (previousHomeIdRef.current === homeId) return;
    previousHomeIdRef.current = homeId;
    routes.forEach(({ state: stack }, index) => {
      if (index !== focusedIndex && stack && stack.routes.length > 1) {
        navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
      }
    });
  }, [homeId, navigation, routes, focusedIndex]);
}
