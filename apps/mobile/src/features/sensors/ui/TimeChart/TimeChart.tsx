import { useFont } from '@shopify/react-native-skia';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { CartesianChart, type ChartBounds, type PointsArray } from 'victory-native';

import type { ChartRange } from '@/domain/history/chartRanges';
import { getTimeTicks, thinTicks } from '@/domain/history/timeAxis';
import type { TimeSpan } from '@/domain/history/types';
import { fontAssets, spacing, typography, useAppTheme } from '@/theme';

import { formatTimeTick } from '../../lib/formatTimes';
import { useChartHeight } from '../../lib/useChartHeight';
import { useTimeContext } from '../../lib/useTimeContext';
import { CursorLabel } from './CursorLabel';
import { CursorLine } from './CursorLine';

/** A horizontal drag of this many points scrubs, and a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;
const MAX_AXIS_FONT_SCALE = 1.3;
/** The width that a time label needs, in multiples of the font size. */
const TICK_LABEL_EMS: Record<ChartRange, number> = { day: 3.3, week: 2.3, month: 3.7 };
const Y_KEYS: 'y'[] = ['y'];

/** A null `y` breaks a line. It is a type alias because victory-native needs an index signature. */
export type ChartPoint = { timeMs: number; y: number | null };

/** Each scale converts a data coordinate to a canvas coordinate. */
export interface ChartGeometry {
  xScale: (timeMs: number) => number;
  yScale: (y: number) => number;
  chartBounds: ChartBounds;
  points: { y: PointsArray };
}

interface TimeChartProps {
  points: ChartPoint[];
  span: TimeSpan;
  range: ChartRange;
  /** Ascending. The first and the last bound the y axis. */
  yTicks: number[];
  formatYTick: (y: number) => string;
  /** Read by a screen reader in place of the drawing. */
  summary: string;
  cursor: { timeMs: number; label: string };
  onScrub: (timeMs: number) => void;
  /** Returns Skia elements, which are drawn above the cursor line. */
  renderSeries: (geometry: ChartGeometry) => ReactNode;
}

/** The axes, cursor and scrubbing that every chart shares. */
export function TimeChart({
  points,
  span,
  range,
  yTicks,
  formatYTick,
  summary,
  cursor,
  onScrub,
  renderSeries,
}: TimeChartProps): ReactElement {
  const { colors } = useAppTheme();
  const timeContext = useTimeContext();
  const height = useChartHeight();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const fontSize = typography.footnote.fontSize * fontScale;
  const font = useFont(fontAssets.regular, fontSize);
  const [bounds, setBounds] = useState<ChartBounds>({ left: 0, right: 1, top: 0, bottom: 1 });
  const msPerPoint = (span.endMs - span.startMs) / (bounds.right - bounds.left);
  const timeTicks = thinTicks(
    getTimeTicks(range, span),
    TICK_LABEL_EMS[range] * fontSize * msPerPoint,
  );
  const axisStyle = { font, labelColor: colors.textSecondary, lineColor: colors.divider };

  const scrubTo = ({ x }: { x: number }): void =>
    onScrub(span.startMs + (x - bounds.left) * msPerPoint);
  const gestures = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(scrubTo)
      .onUpdate(scrubTo),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(scrubTo),
  );

  // Drawn outside the chart's clip, which would halve the dot of the newest reading.
  const renderContent = (geometry: ChartGeometry): ReactElement => (
    <>
      <CursorLine
        x={geometry.xScale(cursor.timeMs)}
        top={spacing.xs}
        bottom={geometry.yScale(Math.min(...yTicks))}
        color={colors.outline}
      />
      {renderSeries(geometry)}
    </>
  );

  return (
    <View accessible role="img" aria-label={summary}>
      <CursorLabel
        text={cursor.label}
        centerX={bounds.left + (cursor.timeMs - span.startMs) / msPerPoint}
      />
      <View style={{ height }}>
        <CartesianChart
          data={points}
          xKey="timeMs"
          yKeys={Y_KEYS}
          domain={{ x: [span.startMs, span.endMs] }}
          padding={{ top: spacing.lg, right: spacing.sm }}
          domainPadding={{ top: spacing.xs, bottom: spacing.sm }}
          xAxis={{
            ...axisStyle,
            lineWidth: 0,
            tickValues: timeTicks,
            tickCount: timeTicks.length,
            formatXLabel: (timeMs) => formatTimeTick(timeMs, range, timeContext),
          }}
          yAxis={[
            {
              ...axisStyle,
              lineWidth: 1,
              labelOffset: spacing.sm,
              tickValues: yTicks,
              tickCount: yTicks.length,
              formatYLabel: (y) => formatYTick(y ?? 0),
            },
          ]}
          customGestures={gestures}
          onChartBoundsChange={setBounds}
          renderOutside={renderContent}
        >
          {() => null}
        </CartesianChart>
      </View>
    </View>
  );
}
