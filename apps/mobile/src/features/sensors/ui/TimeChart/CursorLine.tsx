import { DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

interface CursorLineProps {
  x: number;
  top: number;
  bottom: number;
  color: string;
}

export function CursorLine({ x, top, bottom, color }: CursorLineProps): ReactElement {
  return (
    <Line p1={{ x, y: top }} p2={{ x, y: bottom }} color={color} strokeWidth={1}>
      <DashPathEffect intervals={[3, 3]} />
    </Line>
  );
}
