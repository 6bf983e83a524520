import type { Control } from '@/domain/control/types';
import type { Accessory, Room } from '@/domain/home/types';
import type { VisibleScene } from '@/domain/scene/sceneSections';
import type { SearchResults } from '@/domain/search/searchCatalog';
import { splitIntoRows } from '@/ui/TileGrid';

type SectionName = 'rooms' | 'scenes' | 'accessories';

export type ResultRow = { key: string } & (
  | { type: 'header'; section: SectionName }
  | { type: 'room'; room: Room }
  | { type: 'scenes'; scenes: VisibleScene[] }
  | { type: 'controls'; controls: Control[] }
  | { type: 'plainAccessory'; accessory: Accessory }
);

function addHeader(section: SectionName, rows: ResultRow[]): ResultRow[] {
  return rows.length > 0 ? [{ key: section, type: 'header', section }, ...rows] : [];
}

/** The rows of the virtualized result list. */
export function createResultRows(results: SearchResults, columnCount: number): ResultRow[] {
  const roomRows = results.rooms.map((room): ResultRow => ({
    key: `room:${room.id}`,
    type: 'room',
    room,
  }));
  const sceneRows = splitIntoRows(results.scenes, columnCount).map((scenes, index): ResultRow => ({
    key: `scenes:${index}`,
    type: 'scenes',
    scenes,
  }));
  const controlRows = splitIntoRows(results.controls, columnCount).map(
    (controls, index): ResultRow => ({ key: `controls:${index}`, type: 'controls', controls }),
  );
  const plainRows = results.plainAccessories.map((accessory): ResultRow => ({
    key: accessory.id,
    type: 'plainAccessory',
    accessory,
  }));
  return [
    ...addHeader('rooms', roomRows),
    ...addHeader('scenes', sceneRows),
    ...addHeader('accessories', [...controlRows, ...plainRows]),
  ];
}
