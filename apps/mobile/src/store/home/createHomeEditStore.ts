import * as v from 'valibot';

import { getHomeErrorReason, type HomeErrorReason } from '@/domain/home/HomeError';
import { getNameError, normalizeName, type NameError } from '@/domain/name/names';
import { createReference, refreshReference } from '@/domain/reference/references';
import { addRename, renameSchema, type Rename } from '@/domain/rename/renames';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { withTimeout } from '@/store/async/withTimeout';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

import type { HomeStructureStore } from './createHomeStructureStore';

export type EditError = HomeErrorReason | NameError;

export type EditResult<Value = void> =
  { isSaved: true; value: Value } | { isSaved: false; reason: EditError };

type RenameKind = Rename['reference']['kind'];

/** Edits of the home's structure. No command rejects, and each reloads the homes. */
export interface HomeEditStore {
  renames: StoredRecord<Rename[]>;
  renameObject: (kind: RenameKind, id: string, input: string) => Promise<EditResult>;
  /** Renames the service, and its accessory too if the tile stands for the whole accessory. */
  renameControl: (serviceId: string, input: string) => Promise<EditResult>;
  /** The value is the id of the new room. */
  createRoom: (homeId: string, input: string) => Promise<EditResult<string>>;
  moveAccessory: (accessoryId: string, roomId: string) => Promise<EditResult>;
  identifyAccessory: (accessoryId: string) => Promise<EditResult>;
  /** The value is the ids of the added accessories. */
  pairAccessory: (homeId: string) => Promise<EditResult<string[]>>;
  start: () => Unsubscribe;
}

export function createHomeEditStore(
  { homeGateway }: StoreDependencies,
  records: RecordRegistry,
  home: HomeStructureStore,
): HomeEditStore {
  const renames = records.createRecord<Rename[]>({
    key: 'renames',
    version: 1,
    schema: v.array(renameSchema),
    defaultValue: [],
  });

  async function applyEdit<Value>(request: Promise<Value>): Promise<EditResult<Value>> {
    try {
      return { isSaved: true, value: await request };
    } catch (error) {
      return { isSaved: false, reason: getHomeErrorReason(error) };
    } finally {
      await home.reloadHomes();
    }
  }

  function sendRename(kind: RenameKind, id: string, name: string): Promise<void> {
    if (kind === 'room') return homeGateway.renameRoom(id, name);
    return kind === 'accessory'
      ? homeGateway.renameAccessory(id, name)
      : homeGateway.renameService(id, name);
  }

  async function renameObject(kind: RenameKind, id: string, input: string): Promise<EditResult> {
    const newName = normalizeName(input);
    const { roomsById, accessoriesById, servicesById } = home.getIndex();
    const objectsById = { room: roomsById, accessory: accessoriesById, service: servicesById };
    const oldName = objectsById[kind].get(id)?.name;
    if (oldName === undefined) return { isSaved: false, reason: 'notFound' };
    // The platform refuses a rename to the current name.
    if (newName === oldName) return { isSaved: true, value: undefined };
    const nameError = getNameError(newName);
    if (nameError) return { isSaved: false, reason: nameError };

    const result = await applyEdit(withTimeout(sendRename(kind, id, newName)));
    const reference = createReference(home.getIndex(), kind, id);
    if (result.isSaved && reference) {
      await renames.update((entries) => addRename(entries, { reference, oldName, newName }));
    }
    return result;
  }

  return {
    renames,
    renameObject,
    async renameControl(serviceId, input) {
      const { servicesById, controlsByAccessoryId } = home.getIndex();
      const accessoryId = servicesById.get(serviceId)?.accessoryId ?? '';
      if (controlsByAccessoryId.get(accessoryId)?.length !== 1) {
        return renameObject('service', serviceId, input);
      }
      // Porchlight shows the accessory's name here, while Apple Home shows the service's.
      const result = await renameObject('accessory', accessoryId, input);
      return result.isSaved ? renameObject('service', serviceId, input) : result;
    },
    async createRoom(homeId, input) {
      const name = normalizeName(input);
      const nameError = getNameError(name);
      if (nameError) return { isSaved: false, reason: nameError };
      return applyEdit(withTimeout(homeGateway.createRoom(homeId, name)));
    },
    moveAccessory: (accessoryId, roomId) =>
      applyEdit(withTimeout(homeGateway.moveAccessory(accessoryId, roomId))),
    identifyAccessory: (accessoryId) =>
      applyEdit(withTimeout(homeGateway.identifyAccessory(accessoryId))),
    pairAccessory: (homeId) => applyEdit(homeGateway.pairAccessory(homeId)),
    start: () =>
      home.subscribeToIndex((index) => {
        void renames.update((entries) =>
          entries.map((entry) => ({
            ...entry,
            reference: refreshReference(index, entry.reference),
          })),
        );
      }),
  };
}
