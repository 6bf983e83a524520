import type { ReactElement } from 'react';

import type { Sensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind, isBinaryKind } from '@/domain/sensor/sensorKinds';
import {
  formatSensorName,
  formatSensorValue,
  SENSOR_PRESENTATIONS,
  useFormatContext,
} from '@/features/controls';
import { useHomeIndex, useReadPriority } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';

import { useSensorReading } from '../../lib/useSensorReading';

interface SensorRowProps {
  sensor: Sensor;
  onPress: () => void;
  subtitle?: string;
  /** Replaces the value of a binary sensor while it reads 0. */
  inactiveText?: string;
  variant?: 'plain' | 'card';
  hasChevron?: boolean;
  isSelected?: boolean;
}

export function SensorRow({ sensor, inactiveText, ...rowProps }: SensorRowProps): ReactElement {
  const context = useFormatContext();
  const index = useHomeIndex();
  const { value, isResponding } = useSensorReading(sensor);
  useReadPriority(sensor.accessoryId);

  const { icon, tone } = SENSOR_PRESENTATIONS[sensor.kind];
  const isActive = isResponding && isBinaryKind(sensor.kind) && Boolean(value);
  // The danger color is reserved for an alarm that is sounding.
  const isNeutral = !isResponding || (isAlarmKind(sensor.kind) && !isActive);
  const valueText = (value === 0 && inactiveText) || formatSensorValue(sensor.kind, value, context);

  return (
    <ListRow
      {...rowProps}
      title={formatSensorName(sensor, index, context.t)}
      value={isResponding ? valueText : context.t('controls.noResponse')}
      icon={icon}
      iconTone={isNeutral ? 'neutral' : tone}
      isIconSolid={isBinaryKind(sensor.kind) ? isActive : rowProps.isSelected}
    />
  );
}
