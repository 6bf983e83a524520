import { useRouter, useSegments } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHART_RANGES, type ChartRange } from '@/domain/history/chartRanges';
import { useHomeIndex, useReadPriority } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { HistoryCard } from '../HistoryCard';
import { CurrentReading } from './CurrentReading';
import { RelatedSensors } from './RelatedSensors';
import { SensorMenu } from './SensorMenu';

export function SensorChartScreen({
  characteristicId,
}: {
  characteristicId: string;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const index = useHomeIndex();
  const segments: string[] = useSegments();
  // The segments change with the focused tab, and this screen stays in the tab that opened it.
  const [variant] = useState<'detail' | 'pushed'>(
    segments.includes('(sensors)') ? 'detail' : 'pushed',
  );
  const [range, setRange] = useState<ChartRange>('day');
  const sensor = index.sensorsByCharacteristicId.get(characteristicId);
  const accessory = sensor && index.accessoriesById.get(sensor.accessoryId);
  useReadPriority(accessory?.id ?? '');

  if (!sensor || !accessory) {
    return (
      <ScrollScreen variant={variant} title="">
        <EmptyState
          icon="chart-line"
          title={t('sensors.missing.title')}
          message={t('sensors.missing.message')}
          action={{
            label: t('sensors.missing.action'),
            onPress: () => router.dismissTo('/sensors'),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      variant={variant}
      title={accessory.name}
      actions={<SensorMenu accessory={accessory} />}
    >
      <CurrentReading sensor={sensor} />
      <SegmentedChips
        label={t('sensors.rangeLabel')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`sensors.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <HistoryCard key={`${characteristicId}:${range}`} sensor={sensor} range={range} />
      <RelatedSensors sensor={sensor} />
    </ScrollScreen>
  );
}
