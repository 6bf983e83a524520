import { HomeError } from '@/domain/home/HomeError';
import type {
  Accessory,
  Automation,
  Characteristic,
  Home,
  Room,
  Scene,
  Service,
} from '@/domain/home/types';

import { copyHome } from './copyHome';

export interface CharacteristicLocation {
  accessory: Accessory;
  service: Service;
  characteristic: Characteristic;
}

function requireFound<Item>(item: Item | undefined, kind: string, id: string): Item {
  if (item === undefined) throw new HomeError('notFound', `No ${kind} has the id "${id}".`);
  return item;
}

/** The mutable homes of the fake. Every getter throws `notFound` for an unknown id. */
export class HomeDatabase {
  homes: Home[];
  private locations: Map<string, CharacteristicLocation> | null = null;
  private lastIdNumber = 0;

  constructor(homes: readonly Home[]) {
    this.homes = homes.map(copyHome);
  }

  /** Call after adding or removing a characteristic, or changing its id. */
  invalidateIndex(): void {
    this.locations = null;
  }

  /** Returns an id that no room, scene, automation or accessory has. */
  createId(prefix: string): string {
    const usedIds = new Set(
      this.homes
        .flatMap((home) => [
          ...home.rooms,
          ...home.scenes,
          ...home.automations,
          ...home.accessories,
        ])
        .map((item) => item.id),
    );
    do {
      this.lastIdNumber += 1;
    } while (usedIds.has(`${prefix}-${this.lastIdNumber}`));
    return `${prefix}-${this.lastIdNumber}`;
  }

  getHome(homeId: string): Home {
    const home = this.homes.find(({ id }) => id === homeId);
    return requireFound(home, 'home', homeId);
  }

  getRoom(roomId: string): Room {
    return this.getItem((home) => home.rooms, 'room', roomId);
  }

  getAccessory(accessoryId: string): Accessory {
    return this.getItem((home) => home.accessories, 'accessory', accessoryId);
  }

  getService(serviceId: string): Service {
    const listServices = (home: Home) => home.accessories.flatMap(({ services }) => services);
    return this.getItem(listServices, 'service', serviceId);
  }

  getScene(sceneId: string): Scene {
    return this.getItem((home) => home.scenes, 'scene', sceneId);
  }

  getAutomation(automationId: string): Automation {
    return this.getItem((home) => home.automations, 'automation', automationId);
  }

  locateCharacteristic(characteristicId: string): CharacteristicLocation {
    this.locations ??= this.indexCharacteristics();
    return requireFound(this.locations.get(characteristicId), 'characteristic', characteristicId);
  }

  /** Throws `notPermitted` unless the current user is an administrator of the home. */
  getEditableHome(homeId: string): Home {
    const home = this.getHome(homeId);
    if (!home.isAdministrator) {
      throw new HomeError('notPermitted', `The user is not an administrator of "${homeId}".`);
    }
    return home;
  }

  private getItem<Item extends { id: string }>(
    listItems: (home: Home) => Item[],
    kind: string,
    id: string,
  ): Item {
    const item = this.homes.flatMap(listItems).find((candidate) => candidate.id === id);
    return requireFound(item, kind, id);
  }

  private indexCharacteristics(): Map<string, CharacteristicLocation> {
    const locations = new Map<string, CharacteristicLocation>();
    for (const accessory of this.homes.flatMap((home) => home.accessories)) {
      for (const service of accessory.services) {
        for (const characteristic of service.characteristics) {
          locations.set(characteristic.id, { accessory, service, characteristic });
        }
      }
    }
    return locations;
  }
}
