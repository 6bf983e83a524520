import { LinearGradient, Points, type SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Area, Line, type PointsArray } from 'victory-native';

const LINE_WIDTH = 2.25;
const DOT_DIAMETER = 5;

interface LineSeriesProps {
  /** A point whose `y` is null starts each segment. */
  points: PointsArray;
  top: number;
  baseline: number;
  isStepped: boolean;
  /** A six-digit hexadecimal color. */
  color: string;
}

/** The points of the segments that are too narrow to be visible as a line. */
function findIsolatedPoints(points: PointsArray): SkPoint[] {
  const segments: SkPoint[][] = [];
  for (const { x, y } of points) {
    if (typeof y === 'number') segments.at(-1)?.push({ x, y });
    else segments.push([]);
  }
  return segments
    .filter((segment) => (segment.at(-1)?.x ?? 0) - (segment[0]?.x ?? 0) < LINE_WIDTH)
    .flat();
}

export function LineSeries({
  points,
  top,
  baseline,
  isStepped,
  color,
}: LineSeriesProps): ReactElement {
  // A monotone curve never overshoots a reading.
  const curveType = isStepped ? 'stepAfter' : 'monotoneX';

  return (
    <>
      <Area points={points} y0={baseline} curveType={curveType}>
        <LinearGradient
          start={{ x: 0, y: top }}
          end={{ x: 0, y: baseline }}
          colors={[`${color}47`, `${color}05`]}
        />
      </Area>
      <Line
        points={points}
        curveType={curveType}
        color={color}
        strokeWidth={LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      />
      <Points
        points={findIsolatedPoints(points)}
        mode="points"
        color={color}
        strokeWidth={DOT_DIAMETER}
        strokeCap="round"
      />
    </>
  );
}
