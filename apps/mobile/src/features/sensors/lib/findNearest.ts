/** The item whose `timeMs` is closest to `timeMs`, or undefined when `items` is empty. */
export function findNearest<Item extends { timeMs: number }>(
  items: Item[],
  timeMs: number,
): Item | undefined {
  const getDistance = (item: Item): number => Math.abs(item.timeMs - timeMs);
  return items.reduce<Item | undefined>(
    (nearest, item) => (nearest && getDistance(nearest) <= getDistance(item) ? nearest : item),
    undefined,
  );
}
