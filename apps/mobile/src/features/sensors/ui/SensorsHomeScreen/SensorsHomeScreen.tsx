import type { ReactElement } from 'react';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { ScrollScreen } from '@/ui/Screen';

import { getDefaultSensor, listSensorEntries } from '../../lib/listSensorEntries';
import { SensorChartScreen } from '../SensorChartScreen';
import { SensorList } from '../SensorList';
import { SensorsEmptyState } from '../SensorsEmptyState';

/** The root of the tab: the list, or a chart when the layout already shows the list beside it. */
export function SensorsHomeScreen(): ReactElement {
  const { isWide } = useWindowLayout();
  const sensor = getDefaultSensor(listSensorEntries(useHomeIndex(), useSelectedHome()));

  if (!isWide) return <SensorList />;
  if (sensor) return <SensorChartScreen characteristicId={sensor.characteristic.id} />;
  return (
    <ScrollScreen variant="root" title="">
      <SensorsEmptyState />
    </ScrollScreen>
  );
}
