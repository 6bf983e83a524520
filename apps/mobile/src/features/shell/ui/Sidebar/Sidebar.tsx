import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSelectedHome } from '@/store/hooks';
import { sizes, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { HouseMark } from '@/ui/HouseMark';

import { TABS, type TabNavigationProps } from '../../lib/tabs';
import { TabItem } from '../TabItem';
import { useSidebarStyles } from './Sidebar.styles';

export function Sidebar({ selectedKey, onSelect }: TabNavigationProps): ReactElement {
  const styles = useSidebarStyles();
  const insets = useSafeAreaInsets();
  const { isExpanded } = useWindowLayout();
  const homeName = useSelectedHome()?.name;
  const paddingTop = Math.max(insets.top, spacing.md) + spacing.md;

  return (
    <View style={[styles.sidebar, isExpanded ? styles.expanded : styles.rail, { paddingTop }]}>
      {isExpanded ? (
        <View style={styles.header}>
          <AppText variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {homeName}
          </AppText>
        </View>
      ) : (
        <View style={styles.mark}>
          <HouseMark size={sizes.touchTarget} />
        </View>
      )}
      <View role="tablist" style={styles.items}>
        {TABS.map((tab) => (
          <TabItem
            key={tab.key}
            tab={tab}
            placement={isExpanded ? 'sidebar' : 'rail'}
            isSelected={tab.key === selectedKey}
            onPress={() => onSelect(tab)}
          />
        ))}
      </View>
    </View>
  );
}
