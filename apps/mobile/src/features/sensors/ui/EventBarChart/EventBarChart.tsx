import { RoundedRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';

import type { ChartRange } from '@/domain/history/chartRanges';
import type { EventHistory } from '@/domain/history/eventHistory';
import { COUNT_AXIS_LIMITS, getValueTicks } from '@/domain/history/valueAxis';
import { useAppTheme } from '@/theme';

import { findNearest } from '../../lib/findNearest';
import { formatBarInterval, formatOccurrence, type TimeContext } from '../../lib/formatTimes';
import { useTimeContext } from '../../lib/useTimeContext';
import { TimeChart, type ChartGeometry } from '../TimeChart';

const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 3;

/** The height of a recorded interval with no events, which sets it apart from a gap. */
const MIN_BAR_HEIGHT = 3;

interface EventBarChartProps {
  history: EventHistory;
  range: ChartRange;
  /** Starts the spoken summary. */
  subject: string;
}

function formatSummary(history: EventHistory, subject: string, context: TimeContext): string {
  const { t } = context;
  const events = t('sensors.eventCount', { count: history.eventCount });
  if (history.lastEventMs === null) return t('sensors.summary.events', { subject, events });
  return t('sensors.summary.eventsWithLast', {
    subject,
    events,
    occurrence: formatOccurrence(history.lastEventMs, history.span.endMs, context),
  });
}

export function EventBarChart({
  history,
  range,
  subject,
}: EventBarChartProps): ReactElement | null {
  const context = useTimeContext();
  const { t } = context;
  const { colors } = useAppTheme();
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);

  const bars = history.bars.map((bar) => ({
    ...bar,
    timeMs: (bar.startMs + bar.endMs) / 2,
    y: bar.eventCount,
  }));
  const span = { startMs: bars[0]?.startMs ?? 0, endMs: bars.at(-1)?.endMs ?? 0 };
  const yTicks = getValueTicks(0, Math.max(...bars.map(({ y }) => y)), COUNT_AXIS_LIMITS);
  const selectedBar = findNearest(bars, scrubbedMs ?? history.lastEventMs ?? span.endMs);
  if (!selectedBar) return null;

  const label = t('sensors.cursor.interval', {
    events: selectedBar.isRecorded
      ? t('sensors.eventCount', { count: selectedBar.eventCount })
      : t('sensors.cursor.notRecorded'),
    interval: formatBarInterval(selectedBar, range, context),
  });

  function renderBars({ xScale, yScale, chartBounds }: ChartGeometry): ReactElement[] {
    const width = ((chartBounds.right - chartBounds.left) / bars.length) * BAR_WIDTH_RATIO;
    return bars
      .filter(({ isRecorded }) => isRecorded)
      .map(({ timeMs, eventCount }) => {
        const height = Math.max(yScale(0) - yScale(eventCount), MIN_BAR_HEIGHT);
        return (
          <RoundedRect
            key={timeMs}
            x={xScale(timeMs) - width / 2}
            y={yScale(0) - height}
            width={width}
            height={height}
            r={BAR_RADIUS}
            color={eventCount > 0 ? colors.accent.solid : colors.outline}
          />
        );
      });
  }

  return (
    <TimeChart
      points={bars}
      span={span}
      range={range}
      yTicks={yTicks}
      formatYTick={String}
      summary={formatSummary(history, subject, context)}
      cursor={{ timeMs: selectedBar.timeMs, label }}
      onScrub={setScrubbedMs}
      renderSeries={renderBars}
    />
  );
}
