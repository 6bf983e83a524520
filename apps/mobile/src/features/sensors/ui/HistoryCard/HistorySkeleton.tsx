import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, typography } from '@/theme';
import { Card } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';

import { useChartHeight } from '../../lib/useChartHeight';
import { styles } from './HistoryCard.styles';

const METRIC_CELL_HEIGHT = 61;

export function HistorySkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={useChartHeight() + typography.caption.lineHeight} radius={radius.control} />
      <View style={styles.skeletonMetrics}>
        {['min', 'average', 'max'].map((name) => (
          <View key={name} style={styles.skeletonMetric}>
            <Skeleton height={METRIC_CELL_HEIGHT} radius={radius.control} />
          </View>
        ))}
      </View>
      <Skeleton height={typography.caption.lineHeight} width="70%" />
    </Card>
  );
}
