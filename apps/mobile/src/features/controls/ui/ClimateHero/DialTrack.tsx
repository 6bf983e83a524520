import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { DIAL_SIZE, DIAL_TRACK_WIDTH, getDialArcPath, getDialPoint } from '../../lib/dialGeometry';

export interface DialMark {
  purpose: 'heat' | 'cool' | 'auto';
  /** From 0 to 1. */
  fraction: number;
}

interface DialTrackProps {
  marks: DialMark[];
  /** The position of the measured temperature, from 0 to 1. */
  currentFraction: number | null;
  isMuted: boolean;
}

const ARC_PROPS = { fill: 'none', strokeLinecap: 'round', strokeWidth: DIAL_TRACK_WIDTH } as const;
/** A path of zero length draws no round cap. */
const MIN_ARC_FRACTION = 0.0001;

/** Fills the temperatures at which the accessory works: below heating, and above cooling. */
export function DialTrack({ marks, currentFraction, isMuted }: DialTrackProps): ReactElement {
  const { colors } = useAppTheme();
  const arcs = marks.map(({ purpose, fraction }) =>
    purpose === 'cool'
      ? { start: fraction - MIN_ARC_FRACTION, end: 1, color: colors.cool.solid }
      : { start: 0, end: fraction + MIN_ARC_FRACTION, color: colors.accent.solid },
  );
  const currentPoint = currentFraction === null ? null : getDialPoint(currentFraction);
  const isCurrentOnArc = arcs.some(
    ({ start, end }) =>
      currentFraction !== null && currentFraction >= start && currentFraction <= end,
  );

  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
      <Path {...ARC_PROPS} d={getDialArcPath(0, 1)} stroke={colors.surfaceInset} />
      {arcs.map(({ start, end, color }, index) => (
        <Path
          key={index}
          {...ARC_PROPS}
          d={getDialArcPath(start, end)}
          stroke={isMuted ? colors.outline : color}
        />
      ))}
      {currentPoint && (
        <Circle
          cx={currentPoint.x}
          cy={currentPoint.y}
          r={3.5}
          fill={isCurrentOnArc ? colors.textOnSolid : colors.textSecondary}
        />
      )}
    </Svg>
  );
}
