import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

import { TABS, type TabNavigationProps } from '../../lib/tabs';
import { TabItem } from '../TabItem';
import { useBottomBarStyles } from './BottomBar.styles';

const BOTTOM_BAR_TABS = TABS.filter((tab) => tab.key !== 'settings');

export function BottomBar({ selectedKey, onSelect }: TabNavigationProps): ReactElement {
  const styles = useBottomBarStyles();
  const insets = useSafeAreaInsets();
  // Settings has no item here, and opens from the Dashboard.
  const highlightedKey = selectedKey === 'settings' ? 'dashboard' : selectedKey;
  const safeAreaStyle = {
    height: sizes.tabBar + insets.bottom,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="tablist" style={[styles.bar, safeAreaStyle]}>
      {BOTTOM_BAR_TABS.map((tab) => (
        <TabItem
          key={tab.key}
          tab={tab}
          placement="bottomBar"
          isSelected={tab.key === highlightedKey}
          onPress={() => onSelect(tab)}
        />
      ))}
    </View>
  );
}
