import type { ScenePlacement } from './sceneMeta';
import { groupScenesByFolder, type VisibleScene } from './sceneSections';

/** A row of the list in which scenes are dragged: a folder's heading, or a scene beneath one. */
type OrderRow = { type: 'folder'; folder: string | null } | { type: 'scene'; scene: VisibleScene };

/** Ends with the heading for scenes without a folder, even when empty, so that it takes a drop. */
export function createOrderRows(scenes: VisibleScene[]): OrderRow[] {
  const rows = groupScenesByFolder(scenes).flatMap((section): OrderRow[] => [
    { type: 'folder', folder: section.folder },
    ...section.scenes.map((scene) => ({ type: 'scene' as const, scene })),
  ]);
  const hasLooseScene = scenes.some(({ folder }) => folder === null);
  return hasLooseScene ? rows : [...rows, { type: 'folder', folder: null }];
}

/** Each scene joins the heading above it. One above the first heading joins that heading. */
export function convertRowsToPlacements(rows: OrderRow[]): ScenePlacement[] {
  let folder = rows.find((row) => row.type === 'folder')?.folder ?? null;
  const placements: ScenePlacement[] = [];
  for (const row of rows) {
    if (row.type === 'folder') folder = row.folder;
    else placements.push({ sceneId: row.scene.id, folder });
  }
  return placements;
}

/** Null when the item at `index` cannot move by `offset`. */
function moveItem<Item>(items: Item[], index: number, offset: number): Item[] | null {
  const item = items[index];
  if (item === undefined || items[index + offset] === undefined) return null;
  const result = items.filter((other) => other !== item);
  result.splice(index + offset, 0, item);
  return result;
}

/** Moves a scene by one row, which can take it into the next folder. Null at either end. */
export function moveScene(
  scenes: VisibleScene[],
  sceneId: string,
  offset: 1 | -1,
): ScenePlacement[] | null {
  const rows = createOrderRows(scenes);
  const index = rows.findIndex((row) => row.type === 'scene' && row.scene.id === sceneId);
  const movedRows = index + offset > 0 ? moveItem(rows, index, offset) : null;
  return movedRows && convertRowsToPlacements(movedRows);
}

/** Swaps a folder with its neighbor. Null at either end. */
export function moveFolder(
  scenes: VisibleScene[],
  folder: string,
  offset: 1 | -1,
): ScenePlacement[] | null {
  const sections = groupScenesByFolder(scenes).filter((section) => section.folder !== null);
  const index = sections.findIndex((section) => section.folder === folder);
  const movedScenes = moveItem(sections, index, offset)?.flatMap((section) => section.scenes);
  return movedScenes?.map((scene) => ({ sceneId: scene.id, folder: scene.folder })) ?? null;
}
