import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Home, Scene } from '@/domain/home/types';
import { resolveReference } from '@/domain/reference/references';
import type { Reference } from '@/domain/reference/referenceSchemas';
import type { Rename } from '@/domain/rename/renames';
import { areNamesSimilar } from '@/domain/scene/uniqueNames';

/** Finds the objects that a backup refers to in the current homes. */
export interface BackupResolver {
  index: HomeIndex;
  /** Also finds an object that still has the names it had before the backup's renames. */
  resolveId: (reference: Reference) => string | null;
  findHome: (reference: Reference) => Home | undefined;
  findScene: (reference: Reference<'scene'>) => Scene | undefined;
}

/** `reference` as it was before `rename`, or null if the rename does not concern it. */
function revertRename(reference: Reference, rename: Rename): Reference | null {
  const { reference: renamed, oldName } = rename;
  if (renamed.homeId !== reference.homeId) return null;
  if (reference.kind === 'room') {
    return renamed.id === reference.id ? { ...reference, name: oldName } : null;
  }
  if (!('accessoryId' in reference)) return null;
  if (renamed.kind === 'room') {
    return renamed.name === reference.roomName ? { ...reference, roomName: oldName } : null;
  }
  if (renamed.accessoryId !== reference.accessoryId) return null;
  if (renamed.kind === 'accessory') return { ...reference, accessoryName: oldName };
  const isSameService =
    reference.kind !== 'accessory' &&
    renamed.serviceType === reference.serviceType &&
    renamed.serviceIndex === reference.serviceIndex;
  return isSameService ? { ...reference, serviceName: oldName } : null;
}

/** `reference` with each combination of old and new room, accessory and service names. */
function listNameVariants(reference: Reference, renames: Rename[]): Reference[] {
  return (['room', 'accessory', 'service'] as const).reduce(
    (variants, kind) => {
      const rename = renames.find(
        (other) => other.reference.kind === kind && revertRename(reference, other),
      );
      const revertedVariants = rename ? variants.map((item) => revertRename(item, rename)) : [];
      return [...variants, ...revertedVariants.filter((variant) => variant !== null)];
    },
    [reference],
  );
}

export function createBackupResolver(index: HomeIndex, renames: Rename[]): BackupResolver {
  function findHome({ homeId, homeName, isUnique }: Reference): Home | undefined {
    const id = resolveReference(index, { kind: 'home', id: homeId, homeId, homeName, isUnique });
    return index.homesById.get(id ?? '');
  }

  return {
    index,
    findHome,
    resolveId(reference) {
      const id = resolveReference(index, reference);
      if (id !== null) return id;
      const variants = listNameVariants(reference, renames);
      const ids = new Set(variants.flatMap((variant) => resolveReference(index, variant) ?? []));
      const [onlyId = null] = ids.size === 1 ? ids : [];
      return onlyId;
    },
    // HomeKit refuses a second object with a similar name, so such a name identifies the object.
    findScene: (reference) =>
      index.scenesById.get(reference.id) ??
      findHome(reference)?.scenes.find(({ name }) => areNamesSimilar(name, reference.name)),
  };
}
