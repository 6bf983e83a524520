import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SensorChartScreen } from '@/features/sensors';

export default function SensorChartRoute(): ReactElement {
  const { characteristicId } = useLocalSearchParams<{ characteristicId: string }>();

  return <SensorChartScreen characteristicId={characteristicId} />;
}
