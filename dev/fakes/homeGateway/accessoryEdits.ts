import { HomeError } from '@/domain/home/HomeError';
import type { Accessory, Home } from '@/domain/home/types';

import { copyAccessory } from './copyHome';
import type { HomeDatabase } from './HomeDatabase';
import { assertAvailableName, listNamedObjects, renameObject } from './nameRules';

export function renameAccessory(database: HomeDatabase, accessoryId: string, name: string): void {
  const accessory = database.getAccessory(accessoryId);
  renameObject(accessory, name, listNamedObjects(database.getEditableHome(accessory.homeId)));
}

export function renameService(database: HomeDatabase, serviceId: string, name: string): void {
  const service = database.getService(serviceId);
  const accessory = database.getAccessory(service.accessoryId);
  database.getEditableHome(accessory.homeId);
  renameObject(service, name, accessory.services);
}

export function renameRoom(database: HomeDatabase, roomId: string, name: string): void {
  const room = database.getRoom(roomId);
  const home = database.getEditableHome(room.homeId);
  if (room.isDefault) throw new HomeError('notPermitted', 'The default room cannot be renamed.');
  renameObject(room, name, listNamedObjects(home));
}

export function createRoom(database: HomeDatabase, homeId: string, name: string): string {
  const home = database.getEditableHome(homeId);
  assertAvailableName(name, listNamedObjects(home));
  const id = database.createId('room');
  home.rooms.push({ id, homeId, name, isDefault: false });
  return id;
}

export function moveAccessory(database: HomeDatabase, accessoryId: string, roomId: string): void {
  const accessory = database.getAccessory(accessoryId);
  const home = database.getEditableHome(accessory.homeId);
  if (database.getRoom(roomId).homeId !== home.id) {
    throw new HomeError('notFound', `The room "${roomId}" is not in the home "${home.id}".`);
  }
  accessory.roomId = roomId;
}

function getOrCreateDefaultRoomId(database: HomeDatabase, home: Home): string {
  const defaultRoom = home.rooms.find((room) => room.isDefault);
  if (defaultRoom) return defaultRoom.id;
  const id = database.createId('room');
  home.rooms.push({ id, homeId: home.id, name: 'Default Room', isDefault: true });
  return id;
}

/** Uses the default room when `accessory.roomId` is not a room of `home`. */
export function addAccessory(database: HomeDatabase, home: Home, accessory: Accessory): void {
  const hasRoom = home.rooms.some((room) => room.id === accessory.roomId);
  const roomId = hasRoom ? accessory.roomId : getOrCreateDefaultRoomId(database, home);
  home.accessories.push({ ...copyAccessory(accessory), homeId: home.id, roomId });
  database.invalidateIndex();
}

/** Also removes bridged accessories and scene actions. Returns the removed accessory ids. */
export function removeAccessory(database: HomeDatabase, accessoryId: string): string[] {
  const home = database.getHome(database.getAccessory(accessoryId).homeId);
  const removed = home.accessories.filter(({ id, bridgeId }) =>
    [id, bridgeId].includes(accessoryId),
  );
  const removedCharacteristicIds = new Set(
    removed
      .flatMap(({ services }) => services)
      .flatMap(({ characteristics }) => characteristics)
      .map(({ id }) => id),
  );
  home.accessories = home.accessories.filter((accessory) => !removed.includes(accessory));
  for (const scene of home.scenes) {
    scene.actions = scene.actions.filter(
      ({ characteristicId }) => !removedCharacteristicIds.has(characteristicId),
    );
  }
  database.invalidateIndex();
  return removed.map(({ id }) => id);
}
