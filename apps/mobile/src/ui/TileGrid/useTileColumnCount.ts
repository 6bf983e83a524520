import type { LayoutChangeEvent } from 'react-native';

import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { getTileColumnCount } from './tileColumns';

interface TileColumns {
  columnCount: number;
  /** Attach to a view that is as wide as a row of tiles. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useTileColumnCount(): TileColumns {
  const { width, onLayout } = useContainerWidth();
  const { isLargeText } = useWindowLayout();

  return { columnCount: getTileColumnCount(width, isLargeText), onLayout };
}
