import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '@/ui/AppText';
import { Touchable } from '@/ui/Touchable';

import { useMetricCellStyles } from './MetricCell.styles';

interface MetricCellProps {
  value: string;
  label: string;
  onPress?: () => void;
}

export function MetricCell({ value, label, onPress }: MetricCellProps): ReactElement {
  const styles = useMetricCellStyles();
  const { isLargeText, isNarrow } = useWindowLayout();
  const style = [styles.cell, isNarrow && styles.narrowCell, isLargeText && styles.fullWidthCell];
  const content = (
    <>
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={style}>
      {content}
    </View>
  );
}
