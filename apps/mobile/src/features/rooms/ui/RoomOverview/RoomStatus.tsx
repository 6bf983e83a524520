import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readSensor } from '@/domain/sensor/resolveSensors';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import { getLitLights } from '@/domain/summary/lights';
import { filterSensorsByKind, findFirstReading } from '@/domain/summary/readings';
import { formatPercent, formatTemperature, useTemperatureUnit } from '@/features/controls';
import { useLiveValues } from '@/store/hooks';
import { AppText } from '@/ui/AppText';

import { useRoomContents } from '../../lib/useRoomContents';

export const STATUS_SENSOR_KINDS: SensorKind[] = ['temperature', 'humidity', 'motion'];

export function RoomStatus({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const temperatureUnit = useTemperatureUnit();
  const { accessories, lights, sensors } = useRoomContents(roomId);
  const thermometers = filterSensorsByKind(sensors, 'temperature');
  const hygrometers = filterSensorsByKind(sensors, 'humidity');
  const motionSensors = filterSensorsByKind(sensors, 'motion');
  const { litCount, temperature, humidity, isMotionKnown, hasMotion } = useLiveValues((values) => ({
    litCount: getLitLights(lights, values).length,
    temperature: findFirstReading(thermometers, values)?.value,
    humidity: findFirstReading(hygrometers, values)?.value,
    isMotionKnown: findFirstReading(motionSensors, values) !== null,
    hasMotion: motionSensors.some((sensor) => readSensor(values, sensor) === 1),
  }));

  function formatHeadline(): string {
    if (lights.length === 0) return t('rooms.accessoryCount', { count: accessories.length });
    if (litCount === 0) return t('rooms.lightsOn', { count: 0 });
    return t('rooms.detail.lightsOnOfTotal', { onCount: litCount, count: lights.length });
  }

  const readings = [
    temperature !== undefined && formatTemperature(temperature, temperatureUnit),
    humidity !== undefined && t('rooms.detail.humidity', { humidity: formatPercent(humidity) }),
    isMotionKnown && t(hasMotion ? 'rooms.detail.motion' : 'rooms.detail.noMotion'),
  ].filter(Boolean);

  return (
    <View accessible>
      <AppText variant="heading">{formatHeadline()}</AppText>
      {readings.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {readings.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
