import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Sensor } from '@/domain/sensor/resolveSensors';

import { getChartHref } from '../../lib/getChartHref';
import { useHistorySummary } from '../../lib/useHistorySummary';
import { SensorRow } from '../SensorRow';

/** The current value and the last 24 hours of `sensor`, as a link to its chart. */
export function SensorHistoryRow({ sensor }: { sensor: Sensor }): ReactElement {
  const router = useRouter();
  const summary = useHistorySummary(sensor);

  return (
    <SensorRow
      sensor={sensor}
      subtitle={summary}
      onPress={() => router.push(getChartHref(sensor))}
    />
  );
}
