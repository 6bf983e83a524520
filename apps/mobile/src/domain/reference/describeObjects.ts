import type { Accessory, Home } from '@/domain/home/types';

import type { Reference, ReferenceKind } from './referenceSchemas';

function describeHome(home: Home): Omit<Reference<'home'>, 'kind'> {
  return { id: home.id, homeId: home.id, homeName: home.name, isUnique: true };
}

function describeAccessory(home: Home, accessory: Accessory): Reference<'accessory'> {
  return {
    ...describeHome(home),
    kind: 'accessory',
    id: accessory.id,
    accessoryId: accessory.id,
    roomName: home.rooms.find((room) => room.id === accessory.roomId)?.name ?? '',
    accessoryName: accessory.name,
    model: accessory.model,
  };
}

function describeServices(home: Home, accessory: Accessory): Reference<'service'>[] {
  const accessoryReference = describeAccessory(home, accessory);
  return accessory.services.map((service) => ({
    ...accessoryReference,
    kind: 'service',
    id: service.id,
    serviceName: service.name,
    serviceType: service.type,
    serviceIndex: accessory.services.filter(({ type }) => type === service.type).indexOf(service),
  }));
}

function describeCharacteristics(home: Home, accessory: Accessory): Reference<'characteristic'>[] {
  return describeServices(home, accessory).flatMap((serviceReference, index) =>
    (accessory.services[index]?.characteristics ?? []).map((characteristic) => ({
      ...serviceReference,
      kind: 'characteristic' as const,
      id: characteristic.id,
      characteristicType: characteristic.type,
    })),
  );
}

/** References to the objects of `kind` in `accessory`, before `isUnique` is determined. */
export function describeAccessoryObjects(
  home: Home,
  accessory: Accessory,
  kind: 'accessory' | 'service' | 'characteristic',
): Reference[] {
  if (kind === 'accessory') return [describeAccessory(home, accessory)];
  return kind === 'service'
    ? describeServices(home, accessory)
    : describeCharacteristics(home, accessory);
}

/** References to the objects of `kind` in `home`, before `isUnique` is determined. */
export function describeHomeObjects(
  home: Home,
  kind: Exclude<ReferenceKind, 'accessory' | 'service' | 'characteristic'>,
): Reference[] {
  if (kind === 'home') return [{ ...describeHome(home), kind }];
  const objects = { room: home.rooms, scene: home.scenes, automation: home.automations }[kind];
  return objects.map(({ id, name }) => ({ ...describeHome(home), kind, id, name }));
}
