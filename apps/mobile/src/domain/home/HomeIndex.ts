import { groupBy } from '@/domain/collection/groupBy';
import { resolveControls } from '@/domain/control/resolveControls';
import type { Control } from '@/domain/control/types';
import { resolveSensors, type Sensor } from '@/domain/sensor/resolveSensors';

import type { Accessory, Automation, Characteristic, Home, Room, Scene, Service } from './types';

/** Lookup tables over one immutable snapshot of every home. A group is absent when empty. */
export interface HomeIndex {
  homes: Home[];
  homesById: ReadonlyMap<string, Home>;
  roomsById: ReadonlyMap<string, Room>;
  accessoriesById: ReadonlyMap<string, Accessory>;
  accessoriesByRoomId: ReadonlyMap<string, Accessory[]>;
  servicesById: ReadonlyMap<string, Service>;
  characteristicsById: ReadonlyMap<string, Characteristic>;
  scenesById: ReadonlyMap<string, Scene>;
  automationsById: ReadonlyMap<string, Automation>;
  controlsByServiceId: ReadonlyMap<string, Control>;
  controlsByAccessoryId: ReadonlyMap<string, Control[]>;
  controlsByRoomId: ReadonlyMap<string, Control[]>;
  controlsByHomeId: ReadonlyMap<string, Control[]>;
  sensorsByCharacteristicId: ReadonlyMap<string, Sensor>;
  sensorsByAccessoryId: ReadonlyMap<string, Sensor[]>;
}

function mapById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createHomeIndex(homes: Home[]): HomeIndex {
  const accessories = homes.flatMap((home) => home.accessories);
  const services = accessories.flatMap((accessory) => accessory.services);
  const controls = accessories.flatMap(resolveControls);
  const sensors = accessories.flatMap(resolveSensors);
  return {
    homes,
    homesById: mapById(homes),
    roomsById: mapById(homes.flatMap((home) => home.rooms)),
    accessoriesById: mapById(accessories),
    accessoriesByRoomId: groupBy(accessories, (accessory) => accessory.roomId),
    servicesById: mapById(services),
    characteristicsById: mapById(services.flatMap((service) => service.characteristics)),
    scenesById: mapById(homes.flatMap((home) => home.scenes)),
    automationsById: mapById(homes.flatMap((home) => home.automations)),
    controlsByServiceId: new Map(controls.map((control) => [control.serviceId, control])),
    controlsByAccessoryId: groupBy(controls, (control) => control.accessoryId),
    controlsByRoomId: groupBy(controls, (control) => control.roomId),
    controlsByHomeId: groupBy(controls, (control) => control.homeId),
    sensorsByCharacteristicId: new Map(sensors.map((sensor) => [sensor.characteristic.id, sensor])),
    sensorsByAccessoryId: groupBy(sensors, (sensor) => sensor.accessoryId),
  };
}

export interface CharacteristicLocation {
  characteristic: Characteristic;
  service: Service;
  accessoryId: string;
}

/** Null when `characteristicId` is not in the index. */
export function locateCharacteristic(
  index: HomeIndex,
  characteristicId: string,
): CharacteristicLocation | null {
  const characteristic = index.characteristicsById.get(characteristicId);
  const service = characteristic && index.servicesById.get(characteristic.serviceId);
  return service ? { characteristic, service, accessoryId: service.accessoryId } : null;
}

/** The distinct accessories that own the given characteristics. */
export function getAccessoryIds(index: HomeIndex, items: { characteristicId: string }[]): string[] {
  const accessoryIds = items.flatMap(
    ({ characteristicId }) => locateCharacteristic(index, characteristicId)?.accessoryId ?? [],
  );
  return [...new Set(accessoryIds)];
}
