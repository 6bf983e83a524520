import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useRowGroupStyles } from './RowGroup.styles';

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `RowGroup` card, for a virtualized list. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  const styles = useRowGroupStyles();

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}
