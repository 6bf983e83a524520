import { spacing } from '@/theme/tokens';

const MIN_TILE_WIDTH = 168;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

export function getTileColumnCount(containerWidth: number, isLargeText: boolean): number {
  const tileWidth = isLargeText ? 2 * MIN_TILE_WIDTH : MIN_TILE_WIDTH;
  const fittingCount = Math.floor((containerWidth + spacing.md) / (tileWidth + spacing.md));
  return Math.min(MAX_COLUMN_COUNT, Math.max(isLargeText ? 1 : MIN_COLUMN_COUNT, fittingCount));
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
