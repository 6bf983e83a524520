import type { Home } from '@/domain/home/types';

/** Replaces every id in `home`, and every reference to one, in place. */
export function replaceIds(home: Home, mapId: (id: string) => string): void {
  home.id = mapId(home.id);
  for (const item of [...home.rooms, ...home.accessories, ...home.scenes, ...home.automations]) {
    item.id = mapId(item.id);
    item.homeId = home.id;
  }
  for (const accessory of home.accessories) {
    accessory.roomId = mapId(accessory.roomId);
    accessory.bridgeId = accessory.bridgeId === null ? null : mapId(accessory.bridgeId);
    for (const service of accessory.services) {
      service.id = mapId(service.id);
      service.accessoryId = accessory.id;
      for (const characteristic of service.characteristics) {
        characteristic.id = mapId(characteristic.id);
        characteristic.serviceId = service.id;
      }
    }
  }
  for (const action of home.scenes.flatMap((scene) => scene.actions)) {
    action.characteristicId = mapId(action.characteristicId);
  }
  for (const automation of home.automations) automation.sceneIds = automation.sceneIds.map(mapId);
}
