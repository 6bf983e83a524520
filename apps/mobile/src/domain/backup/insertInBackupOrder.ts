/**
 * Puts each of `restoredItems` after the nearest item that precedes it in `backupIds`, or first if
 * none does. It replaces a local item with the same id. The other local items keep their order.
 */
export function insertInBackupOrder<Item extends { reference: { id: string } }>(
  localItems: Item[],
  restoredItems: Item[],
  backupIds: string[],
): Item[] {
  const restoredItemsById = new Map(restoredItems.map((item) => [item.reference.id, item]));
  const items = localItems.filter(({ reference }) => !restoredItemsById.has(reference.id));
  let insertionIndex = 0;
  for (const id of new Set(backupIds)) {
    const restoredItem = restoredItemsById.get(id);
    if (restoredItem) items.splice(insertionIndex, 0, restoredItem);
    const itemIndex = items.findIndex(({ reference }) => reference.id === id);
    if (itemIndex !== -1) insertionIndex = itemIndex + 1;
  }
  return items;
}
