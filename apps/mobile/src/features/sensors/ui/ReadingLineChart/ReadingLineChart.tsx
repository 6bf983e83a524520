import { Circle } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';

import type { ChartRange } from '@/domain/history/chartRanges';
import type { LineHistory } from '@/domain/history/lineHistory';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import { formatSensorValue, useFormatContext } from '@/features/controls';
import { useAppTheme } from '@/theme';

import { createValueScale } from '../../lib/createValueScale';
import { findNearest } from '../../lib/findNearest';
import { formatOccurrence } from '../../lib/formatTimes';
import { useTimeContext } from '../../lib/useTimeContext';
import { TimeChart, type ChartPoint } from '../TimeChart';
import { LineSeries } from './LineSeries';

const CURSOR_RADIUS = 5;
const CURSOR_RING_RADIUS = 8;

interface ReadingLineChartProps {
  history: LineHistory;
  kind: SensorKind;
  range: ChartRange;
  /** Starts the spoken summary. */
  subject: string;
}

export function ReadingLineChart({
  history,
  kind,
  range,
  subject,
}: ReadingLineChartProps): ReactElement | null {
  const context = useFormatContext();
  const { t } = context;
  const timeContext = useTimeContext();
  const { colors } = useAppTheme();
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);

  const { segments, statistics } = history;
  const scale = createValueScale(kind, statistics, context);
  const points = segments.flatMap((segment): ChartPoint[] => [
    { timeMs: (segment[0]?.timeMs ?? 0) - 1, y: null },
    ...segment.map(({ timeMs, value }) => ({ timeMs, y: scale.toY(value) })),
  ]);
  const readings = segments.flat();
  const selectedReading =
    scrubbedMs === null
      ? readings.filter(({ value }) => value === statistics.max).at(-1)
      : findNearest(readings, scrubbedMs);
  if (!selectedReading) return null;

  const formatValue = (value: number): string => formatSensorValue(kind, value, context);
  const label = t('sensors.cursor.reading', {
    value: formatValue(selectedReading.value),
    occurrence: formatOccurrence(selectedReading.timeMs, history.span.endMs, timeContext),
  });
  const summary =
    history.readingCount === 1
      ? t('sensors.summary.single', { subject, reading: label })
      : t('sensors.summary.line', {
          subject,
          min: formatValue(statistics.min),
          max: formatValue(statistics.max),
          average: formatValue(statistics.average),
        });

  return (
    <TimeChart
      points={points}
      span={history.span}
      range={range}
      yTicks={scale.ticks}
      formatYTick={scale.formatTick}
      summary={summary}
      cursor={{ timeMs: selectedReading.timeMs, label }}
      onScrub={setScrubbedMs}
      renderSeries={(geometry) => {
        const center = {
          x: geometry.xScale(selectedReading.timeMs),
          y: geometry.yScale(scale.toY(selectedReading.value)),
        };
        return (
          <>
            <LineSeries
              points={geometry.points.y}
              top={geometry.chartBounds.top}
              baseline={geometry.yScale(Math.min(...scale.ticks))}
              isStepped={kind === 'airQuality'}
              color={colors.accent.solid}
            />
            <Circle c={center} r={CURSOR_RING_RADIUS} color={colors.surface} />
            <Circle c={center} r={CURSOR_RADIUS} color={colors.accent.solid} />
          </>
        );
      }}
    />
  );
}
