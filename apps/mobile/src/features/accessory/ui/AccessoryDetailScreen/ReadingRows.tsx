import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { readSensor, type Sensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';
import {
  formatSensorName,
  formatSensorValue,
  SENSOR_PRESENTATIONS,
  useFormatContext,
} from '@/features/controls';
import { useHomeIndex, useLiveValues } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

function ReadingRow({ sensor }: { sensor: Sensor }): ReactElement {
  const context = useFormatContext();
  const index = useHomeIndex();
  const value = useLiveValues((values) => readSensor(values, sensor));
  const { icon, tone } = SENSOR_PRESENTATIONS[sensor.kind];
  const isAlarm = isAlarmKind(sensor.kind);
  const characteristicId = sensor.characteristic.id;

  return (
    <ListRow
      title={formatSensorName(sensor, index, context.t)}
      value={formatSensorValue(sensor.kind, value, context)}
      icon={icon}
      iconTone={isAlarm && value !== 1 ? 'neutral' : tone}
      isIconSolid={isAlarm && value === 1}
      onPress={() =>
        router.push({ pathname: '/history/[characteristicId]', params: { characteristicId } })
      }
    />
  );
}

export function ReadingRows({ accessoryId }: { accessoryId: string }): ReactElement | null {
  const { t } = useFormatContext();
  const sensors = useHomeIndex().sensorsByAccessoryId.get(accessoryId);
  if (!sensors) return null;

  return (
    <RowGroup title={t('accessory.readings')}>
      {sensors.map((sensor) => (
        <ReadingRow key={sensor.characteristic.id} sensor={sensor} />
      ))}
    </RowGroup>
  );
}
