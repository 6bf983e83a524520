import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartRange } from '@/domain/history/chartRanges';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import { formatSensorName } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { NoticeBanner } from '@/ui/NoticeBanner';

import { formatCoverage } from '../../lib/formatCoverage';
import { useSensorHistory } from '../../lib/useSensorHistory';
import { EventBarChart } from '../EventBarChart';
import { ReadingLineChart } from '../ReadingLineChart';
import { styles } from './HistoryCard.styles';
import { HistoryMetrics } from './HistoryMetrics';
import { HistorySkeleton } from './HistorySkeleton';

interface HistoryCardProps {
  sensor: Sensor;
  range: ChartRange;
}

export function HistoryCard({ sensor, range }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const retentionDays = useRecordValue(useStores().history.retentionRecord);
  const { data: history, isError, isFetching, refetch } = useSensorHistory(sensor, range);
  const noReadingsText = {
    title: t('sensors.noReadings.title'),
    message: t('sensors.noReadings.message'),
  };

  if (isError) {
    return (
      <Card style={styles.messageCard}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('sensors.loadFailed.title')}
          message={t('sensors.loadFailed.message')}
          action={{ label: t('common.retry'), isBusy: isFetching, onPress: () => void refetch() }}
        />
      </Card>
    );
  }
  if (history === undefined) return <HistorySkeleton />;
  if (history === null) {
    return (
      <Card style={styles.messageCard}>
        <EmptyState icon="chart-line" {...noReadingsText} />
      </Card>
    );
  }

  const subject = t('sensors.summary.subject', {
    name: formatSensorName(sensor, index, t),
    period: t(`sensors.periods.${range}`),
  });
  // Every sensor is read at launch, so a new sensor has one reading rather than none.
  const isNewSensor = history.readingCount === 1;

  return (
    <Card>
      {history.type === 'line' ? (
        <ReadingLineChart history={history} kind={sensor.kind} range={range} subject={subject} />
      ) : (
        <EventBarChart history={history} range={range} subject={subject} />
      )}
      {isNewSensor ? (
        <NoticeBanner icon="chart-line" {...noReadingsText} />
      ) : (
        <>
          <HistoryMetrics history={history} kind={sensor.kind} />
          <AppText variant="caption" tone="secondary">
            {formatCoverage(history.recordedMs, range, retentionDays, t)}
          </AppText>
        </>
      )}
    </Card>
  );
}
