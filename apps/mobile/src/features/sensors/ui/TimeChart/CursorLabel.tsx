import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useContainerWidth } from '@/hooks/useContainerWidth';
import { AppText } from '@/ui/AppText';

import { styles } from './TimeChart.styles';

/** Centers `text` on `centerX`, as far as the chart's edges allow. */
export function CursorLabel({ text, centerX }: { text: string; centerX: number }): ReactElement {
  const row = useContainerWidth();
  const label = useContainerWidth();
  const left = Math.max(Math.min(centerX - label.width / 2, row.width - label.width), 0);

  return (
    <View onLayout={row.onLayout}>
      <View onLayout={label.onLayout} style={[styles.cursorLabel, { left }]}>
        <AppText variant="captionStrong" isTabular testID="chart-cursor-label">
          {text}
        </AppText>
      </View>
    </View>
  );
}
