import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radius as radii } from '@/theme';

import { useSkeletonStyles } from './Skeleton.styles';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width,
  radius = radii.control,
  style,
}: SkeletonProps): ReactElement {
  const styles = useSkeletonStyles();

  return <View style={[styles.block, { height, width, borderRadius: radius }, style]} />;
}
