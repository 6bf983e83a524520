import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TabStack } from '@/ui/TabStack';

import { useSplitLayoutStyles } from './SplitLayout.styles';

/**
 * Shows `list` beside the tab's stack in a wide window. The stack stays mounted at every width, so
 * the route and any typed input survive a resize. With no `list`, the stack fills the window.
 */
export function SplitLayout({ list }: { list: ReactNode }): ReactElement {
  const styles = useSplitLayoutStyles();
  const { isWide, isExpanded } = useWindowLayout();

  return (
    <View style={styles.row}>
      {isWide && Boolean(list) && (
        <View style={[styles.listPane, isExpanded && styles.expandedListPane]}>{list}</View>
      )}
      <View style={styles.detailPane}>
        <TabStack />
      </View>
    </View>
  );
}
