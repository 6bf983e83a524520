import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { useScreenContentStyle } from '@/ui/Screen';
import { Skeleton, SkeletonTiles } from '@/ui/Skeleton';

import { useHomeLoadingStyles } from './HomeLoadingScreen.styles';

/** A skeleton in the shape of the Dashboard. */
export function HomeLoadingScreen(): ReactElement {
  const styles = useHomeLoadingStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle(true);

  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.md) }]}>
      <View style={[contentStyle, styles.content]}>
        <Skeleton height={28} width={180} style={styles.title} />
        <Card>
          <Skeleton height={18} width="65%" />
          <Skeleton height={12} width="45%" />
          <View style={styles.metrics}>
            <Skeleton height={60} style={styles.metric} />
            <Skeleton height={60} style={styles.metric} />
            <Skeleton height={60} style={styles.metric} />
          </View>
        </Card>
        <Skeleton height={20} width={110} />
        <SkeletonTiles count={12} />
      </View>
    </View>
  );
}
