import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Home } from '@/domain/home/types';

import { describeAccessoryObjects, describeHomeObjects } from './describeObjects';
import type { Reference, ReferenceKind } from './referenceSchemas';

/** The fields that must all be equal for two references in one home to describe one object. */
const DESCRIPTION_FIELDS = [
  'name',
  'roomName',
  'accessoryName',
  'model',
  'serviceName',
  'serviceType',
  'serviceIndex',
  'characteristicType',
] as const;

type Description = Partial<Record<(typeof DESCRIPTION_FIELDS)[number] | 'id', unknown>>;

function hasSameDescription(first: Description, second: Description): boolean {
  return DESCRIPTION_FIELDS.every((field) => first[field] === second[field]);
}

/** Describes the object that has `id`, without determining `isUnique`. */
function describeObject(index: HomeIndex, kind: ReferenceKind, id: string): Reference | undefined {
  if (kind === 'home' || kind === 'room' || kind === 'scene' || kind === 'automation') {
    const objects = index.homes.flatMap((home) => describeHomeObjects(home, kind));
    return objects.find((object) => object.id === id);
  }
  const accessoryId = {
    accessory: id,
    service: index.servicesById.get(id)?.accessoryId,
    characteristic: locateCharacteristic(index, id)?.accessoryId,
  }[kind];
  const accessory = index.accessoriesById.get(accessoryId ?? '');
  const home = accessory && index.homesById.get(accessory.homeId);
  return home && describeAccessoryObjects(home, accessory, kind).find((object) => object.id === id);
}

/** The objects of `home` that have the description in `reference`. */
function findMatches(index: HomeIndex, home: Home, reference: Reference): Reference[] {
  const candidates =
    'accessoryName' in reference
      ? home.rooms
          .filter((room) => room.name === reference.roomName)
          .flatMap((room) => index.accessoriesByRoomId.get(room.id) ?? [])
          .filter((accessory) => accessory.name === reference.accessoryName)
          .flatMap((accessory) => describeAccessoryObjects(home, accessory, reference.kind))
      : describeHomeObjects(home, reference.kind);
  return candidates.filter((candidate) => hasSameDescription(candidate, reference));
}

function findHome(index: HomeIndex, { homeId, homeName }: Reference): Home | undefined {
  const homesWithName = index.homes.filter((home) => home.name === homeName);
  return index.homesById.get(homeId) ?? (homesWithName.length === 1 ? homesWithName[0] : undefined);
}

function hasObject(index: HomeIndex, { kind, id }: Reference): boolean {
  const objectsById = {
    home: index.homesById,
    room: index.roomsById,
    scene: index.scenesById,
    automation: index.automationsById,
    accessory: index.accessoriesById,
    service: index.servicesById,
    characteristic: index.characteristicsById,
  }[kind];
  return objectsById.has(id);
}

/** Null when the index has no object of `kind` with `id`. */
export function createReference<Kind extends ReferenceKind>(
  index: HomeIndex,
  kind: Kind,
  id: string,
): Reference<Kind> | null {
  const reference = describeObject(index, kind, id);
  if (!reference) return null;
  // A home with the same name counts too: on another device it cannot be told from this one.
  const matches = index.homes
    .filter((home) => home.name === reference.homeName)
    .flatMap((home) => findMatches(index, home, reference));
  return { ...reference, isUnique: matches.length === 1 } as Reference<Kind>;
}

/**
 * Returns the current id of the object: its stored id, or else the only object of the same home
 * with the same description, or else null.
 */
export function resolveReference(index: HomeIndex, reference: Reference): string | null {
  if (hasObject(index, reference)) return reference.id;
  const home = reference.isUnique ? findHome(index, reference) : undefined;
  const [match, ...otherMatches] = home ? findMatches(index, home, reference) : [];
  return match && otherMatches.length === 0 ? match.id : null;
}

/** `reference` with its current id and description, or unchanged if it does not resolve. */
export function refreshReference<Stored extends Reference>(
  index: HomeIndex,
  reference: Stored,
): Stored {
  const id = resolveReference(index, reference);
  const refreshed = id === null ? null : createReference(index, reference.kind, id);
  return (refreshed as Stored | null) ?? reference;
}
