import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SensorHistoryRow } from '@/features/sensors';
import { useHomeIndex } from '@/store/hooks';
import { RowGroup } from '@/ui/RowGroup';

export function ReadingRows({ accessoryId }: { accessoryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const sensors = useHomeIndex().sensorsByAccessoryId.get(accessoryId);
  if (!sensors) return null;

  return (
    <RowGroup title={t('accessory.readings')}>
      {sensors.map((sensor) => (
        <SensorHistoryRow key={sensor.characteristic.id} sensor={sensor} />
      ))}
    </RowGroup>
  );
}
