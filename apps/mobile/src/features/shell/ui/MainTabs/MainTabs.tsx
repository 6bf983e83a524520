import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes } from '@/theme';
import { TabBarHeightContext } from '@/ui/Screen';

import { getTabRouteName, TABS, type TabDefinition } from '../../lib/tabs';
import { useResetTabsOnHomeChange } from '../../lib/useResetTabsOnHomeChange';
import { BottomBar } from '../BottomBar';
import { Sidebar } from '../Sidebar';

/** Keeps a tab's first screen beneath a detail that a link opens in that tab. */
const ANCHORED_STACK_PARAMS = { initial: false };

function TabNavigation({ state, navigation }: BottomTabBarProps): ReactElement {
  const { isWide } = useWindowLayout();
  const focusedRoute = state.routes[state.index];
  const selectedKey =
    TABS.find((tab) => getTabRouteName(tab) === focusedRoute?.name)?.key ?? 'dashboard';

  useResetTabsOnHomeChange(navigation);

  function selectTab(tab: TabDefinition): void {
    const route = state.routes.find(({ name }) => name === getTabRouteName(tab));
    // A focused tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route !== focusedRoute) {
      navigation.navigate(getTabRouteName(tab));
    }
  }

  return isWide ? (
    <Sidebar selectedKey={selectedKey} onSelect={selectTab} />
  ) : (
    <BottomBar selectedKey={selectedKey} onSelect={selectTab} />
  );
}

export function MainTabs(): ReactElement {
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();

  return (
    <TabBarHeightContext value={isWide ? 0 : sizes.tabBar + insets.bottom}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(props) => <TabNavigation {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen
            key={tab.key}
            name={getTabRouteName(tab)}
            initialParams={ANCHORED_STACK_PARAMS}
          />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
