import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';

interface HouseMarkProps {
  size: number;
  /** Whether the porch lamp and the window are lit. Errors show the house unlit. */
  isLit?: boolean;
}

export function HouseMark({ size, isLit = true }: HouseMarkProps): ReactElement {
  const { colors } = useAppTheme();
  const lampColor = isLit ? colors.lighting.solid : colors.divider;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 240 240">
      <Circle cx={120} cy={120} r={110} fill={colors.accent.tint} />
      <Path d="M36 114 120 44l84 70v98H36z" fill={colors.surface} />
      <Path
        d="m22 124 98-82 98 82"
        fill="none"
        stroke={colors.accent.solid}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isLit && <Circle cx={120} cy={108} r={28} fill={lampColor} opacity={0.2} />}
      {isLit && <Circle cx={120} cy={108} r={18} fill={lampColor} opacity={0.35} />}
      <Circle cx={120} cy={108} r={9} fill={lampColor} />
      <Rect x={54} y={150} width={28} height={30} rx={6} fill={lampColor} />
      <Rect x={158} y={150} width={28} height={30} rx={6} fill={colors.surfaceInset} />
      <Path d="M98 212v-48a22 22 0 0 1 44 0v48z" fill={colors.accent.solid} />
      <Circle cx={133} cy={180} r={2.6} fill={colors.lighting.tint} />
      <Path d="M8 212h224" stroke={colors.success.solid} strokeWidth={7} strokeLinecap="round" />
    </Svg>
  );
}
