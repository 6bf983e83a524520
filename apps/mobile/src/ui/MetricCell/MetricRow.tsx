import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMetricCellStyles } from './MetricCell.styles';

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useMetricCellStyles();

  return <View style={styles.row}>{children}</View>;
}
