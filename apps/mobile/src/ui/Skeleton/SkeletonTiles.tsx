import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, sizes } from '@/theme';
import { Card } from '@/ui/Card';
import { TileGrid } from '@/ui/TileGrid';

import { Skeleton } from './Skeleton';
import { useSkeletonStyles } from './Skeleton.styles';

export function SkeletonTiles({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useSkeletonStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <TileGrid>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton height={sizes.badge} width={sizes.badge} radius={radius.pill} />
            <Skeleton height={14} width="75%" />
            <Skeleton height={10} width="50%" />
          </Card>
        ))}
      </TileGrid>
    </View>
  );
}
