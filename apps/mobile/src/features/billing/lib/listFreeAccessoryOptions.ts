import type { Control } from '@/domain/control/types';
import type { HomeIndex } from '@/domain/home/HomeIndex';

export interface FreeAccessoryOption {
  accessoryId: string;
  name: string;
  /** The room, and the home when there are several. */
  location: string;
  mainControl: Control;
}

/** Lists by home and room. An accessory that only senses is omitted, since reading is free. */
export function listFreeAccessoryOptions(index: HomeIndex): FreeAccessoryOption[] {
  return index.homes.flatMap((home) =>
    home.rooms.flatMap((room) => {
      const location = index.homes.length > 1 ? `${room.name} · ${home.name}` : room.name;
      return (index.accessoriesByRoomId.get(room.id) ?? []).flatMap(({ id, name }) => {
        const mainControl = index.controlsByAccessoryId
          .get(id)
          ?.find(({ kind }) => kind !== 'sensor');
        return mainControl ? [{ accessoryId: id, name, location, mainControl }] : [];
      });
    }),
  );
}
