import type { ReactElement } from 'react';

import type { SensorKind } from '@/domain/sensor/sensorKinds';
import { formatSensorValue, useFormatContext } from '@/features/controls';
import type { SensorHistory } from '@/store/history/createHistoryStore';
import { MetricCell, MetricRow } from '@/ui/MetricCell';

import { formatAge } from '../../lib/formatTimes';
import { splitUnit } from '../../lib/splitUnit';

interface HistoryMetricsProps {
  history: SensorHistory;
  kind: SensorKind;
}

export function HistoryMetrics({ history, kind }: HistoryMetricsProps): ReactElement {
  const context = useFormatContext();
  const { t } = context;

  if (history.type === 'events') {
    const { eventCount, lastEventMs, span } = history;
    return (
      <MetricRow>
        <MetricCell
          value={String(eventCount)}
          label={t('sensors.statistics.events', { count: eventCount })}
        />
        <MetricCell
          value={
            lastEventMs === null
              ? t('sensors.statistics.none')
              : formatAge(span.endMs - lastEventMs, t)
          }
          label={t('sensors.statistics.lastEvent')}
        />
      </MetricRow>
    );
  }

  const { min, average, max } = history.statistics;
  const isRating = kind === 'airQuality';
  return (
    <MetricRow>
      <MetricCell
        {...splitUnit(formatSensorValue(kind, min, context))}
        label={t(isRating ? 'sensors.statistics.best' : 'sensors.statistics.lowest')}
      />
      <MetricCell
        {...splitUnit(formatSensorValue(kind, average, context))}
        label={t('sensors.statistics.average')}
      />
      <MetricCell
        {...splitUnit(formatSensorValue(kind, max, context))}
        label={t(isRating ? 'sensors.statistics.worst' : 'sensors.statistics.highest')}
      />
    </MetricRow>
  );
}
