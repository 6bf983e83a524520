import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes } from '@/theme';
import { Card } from '@/ui/Card';

import { Skeleton } from './Skeleton';
import { useSkeletonStyles } from './Skeleton.styles';

export function SkeletonRows({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useSkeletonStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton height={sizes.badge} width={sizes.badge} radius={radius.pill} />
          <View style={styles.rowText}>
            <Skeleton height={14} width="45%" />
            <Skeleton height={10} width="70%" />
          </View>
        </Card>
      ))}
    </View>
  );
}
