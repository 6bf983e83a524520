import type { Sensor } from '@/domain/sensor/resolveSensors';
import { formatSensorValue, useFormatContext } from '@/features/controls';

import { useSensorHistory } from './useSensorHistory';

/** One line about the last 24 hours, or undefined until the sensor has more than one reading. */
export function useHistorySummary(sensor: Sensor): string | undefined {
  const context = useFormatContext();
  const { t } = context;
  const { data: history } = useSensorHistory(sensor, 'day');
  if (!history || history.readingCount < 2) return undefined;
  if (history.type === 'events') {
    return t('sensors.daySummary.steady', {
      value: t('sensors.eventCount', { count: history.eventCount }),
    });
  }
  const min = formatSensorValue(sensor.kind, history.statistics.min, context);
  const max = formatSensorValue(sensor.kind, history.statistics.max, context);
  return min === max
    ? t('sensors.daySummary.steady', { value: min })
    : t('sensors.daySummary.range', { min, max });
}
