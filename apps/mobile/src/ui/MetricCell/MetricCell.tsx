import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '@/ui/AppText';
import { Touchable } from '@/ui/Touchable';

import { useMetricCellStyles } from './MetricCell.styles';

interface MetricCellProps {
  value: string;
  /** Drawn smaller, after `value`. */
  unit?: string;
  label: string;
  onPress?: () => void;
}

export function MetricCell({ value, unit, label, onPress }: MetricCellProps): ReactElement {
  const styles = useMetricCellStyles();
  const { isLargeText, isNarrow } = useWindowLayout();
  const style = [styles.cell, isNarrow && styles.narrowCell, isLargeText && styles.fullWidthCell];
  const accessibleName = unit ? `${label}, ${value} ${unit}` : `${label}, ${value}`;
  const content = (
    <>
      <AppText variant="heading" isTabular>
        {value}
        {unit ? <AppText variant="footnote" tone="secondary">{` ${unit}`}</AppText> : null}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} style={style}>
      {content}
    </View>
  );
}
