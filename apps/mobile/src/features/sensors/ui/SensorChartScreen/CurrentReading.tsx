import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';
import { formatSensorName, formatSensorValue, useFormatContext } from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { AppText } from '@/ui/AppText';

import { useSensorReading } from '../../lib/useSensorReading';

export function CurrentReading({ sensor }: { sensor: Sensor }): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const name = formatSensorName(sensor, useHomeIndex(), t);
  const { value, isResponding } = useSensorReading(sensor);
  const valueText = formatSensorValue(sensor.kind, value, context);
  const isAlarming = isAlarmKind(sensor.kind) && Boolean(value);

  return (
    <View accessible>
      <AppText variant="caption" tone="secondary">
        {t('sensors.now', { name })}
      </AppText>
      {isResponding ? (
        <AppText
          variant="display"
          tone={isAlarming ? 'danger' : 'primary'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {valueText}
        </AppText>
      ) : (
        <AppText variant="title">{t('controls.noResponse')}</AppText>
      )}
      {!isResponding && value !== null && (
        <AppText variant="caption" tone="secondary">
          {t('sensors.lastKnown', { value: valueText })}
        </AppText>
      )}
    </View>
  );
}
