import type { Favorite } from '@/domain/favorite/favorites';
import { createReference } from '@/domain/reference/references';
import type { Rename } from '@/domain/rename/renames';
import type { SetupCode } from '@/domain/setupCode/setupCodes';

import type { Backup } from './backupSchema';
import type { Configuration } from './createBackup';
import { createBackupResolver, type BackupResolver } from './createBackupResolver';
import {
  getPendingChanges,
  type ImportPlan,
  type PlanEntry,
  type RenameChange,
} from './importPlan';
import { matchAutomations } from './matchAutomations';
import { planAutomation } from './planAutomation';
import { planScene, planSceneMeta } from './planScenes';

function planFavorite(
  resolver: BackupResolver,
  { reference: backupReference }: Favorite,
  pinnedIds: ReadonlySet<string>,
): PlanEntry<Favorite> {
  const serviceId = resolver.resolveId(backupReference);
  const control = resolver.index.controlsByServiceId.get(serviceId ?? '');
  const name = control?.name ?? backupReference.accessoryName;
  if (pinnedIds.has(serviceId ?? backupReference.id)) return { name, status: 'unchanged' };
  const reference = createReference(resolver.index, 'service', serviceId ?? '');
  return reference
    ? { name, status: 'pending', change: { reference } }
    : { name, status: 'skipped', reason: 'unknownAccessory' };
}

function planRename(
  resolver: BackupResolver,
  { reference, oldName, newName: name }: Rename,
): PlanEntry<RenameChange> {
  const { kind } = reference;
  const { roomsById, accessoriesById, servicesById } = resolver.index;
  const objectsById = { room: roomsById, accessory: accessoriesById, service: servicesById }[kind];
  const object = objectsById.get(resolver.resolveId(reference) ?? '');
  if (!object) {
    return {
      name,
      status: 'skipped',
      reason: kind === 'room' ? 'unknownRoom' : 'unknownAccessory',
    };
  }
  if (object.name === name) return { name, status: 'unchanged' };
  if (object.name !== oldName) return { name, status: 'skipped', reason: 'renamedSince' };
  return resolver.findHome(reference)?.isAdministrator === false
    ? { name, status: 'skipped', reason: 'notAdministrator' }
    : { name, status: 'pending', change: { kind, id: object.id, newName: name } };
}

function findAppliedRenames(resolver: BackupResolver, renames: Rename[]): Rename[] {
  return renames.flatMap((rename) => {
    const id = resolver.resolveId(rename.reference) ?? '';
    const reference = createReference(resolver.index, rename.reference.kind, id);
    const isApplied = planRename(resolver, rename).status === 'unchanged';
    return reference && isApplied ? [{ ...rename, reference }] : [];
  });
}

/** A code whose accessory is unknown is restored too, and keeps that accessory's last name. */
function planSetupCode(
  resolver: BackupResolver,
  code: SetupCode,
  missingCodes: ReadonlySet<SetupCode> | null,
): PlanEntry<SetupCode> {
  const name = code.label;
  if (!missingCodes) return { name, status: 'skipped', reason: 'vaultUnavailable' };
  if (!missingCodes.has(code)) return { name, status: 'unchanged' };
  const accessoryId = code.accessory && resolver.resolveId(code.accessory);
  const accessory = createReference(resolver.index, 'accessory', accessoryId ?? '');
  return { name, status: 'pending', change: { ...code, accessory: accessory ?? code.accessory } };
}

/** The current ids of the scenes that the backup mentions, by their ids in the backup. */
function mapSceneIds(resolver: BackupResolver, backup: Backup): Map<string, string> {
  const references = [
    ...[...backup.scenes, ...backup.sceneMeta].map(({ reference }) => reference),
    ...backup.automations.flatMap(({ action }) => (action.kind === 'scene' ? [action.scene] : [])),
  ];
  return new Map(
    references.flatMap((reference) => {
      const scene = resolver.findScene(reference);
      return scene ? [[reference.id, scene.id] as const] : [];
    }),
  );
}

/**
 * Compares `backup` with the current configuration, and changes nothing. `missingCodes` holds the
 * backup's codes that the vault lacks, or is null if the vault could not be read.
 */
export function planImport(
  backup: Backup,
  configuration: Configuration,
  missingCodes: ReadonlySet<SetupCode> | null,
): ImportPlan {
  // Sorted, because an editor can reorder the keys of the map.
  const renames = Object.values(backup.renames).sort((first, second) =>
    first.reference.id.localeCompare(second.reference.id),
  );
  const resolver = createBackupResolver(configuration.index, renames);
  const pinnedIds = new Set(configuration.favorites.map(({ reference }) => reference.id));
  const localMeta = new Map(configuration.sceneMeta.map((meta) => [meta.reference.id, meta]));

  const scenePlans = backup.scenes.map((scene) => planScene(resolver, scene));
  const scenes = scenePlans.map(({ entry }) => entry);
  const sceneIdsByBackupId = mapSceneIds(resolver, backup);
  const availableSceneIds = new Set([
    ...sceneIdsByBackupId.keys(),
    ...getPendingChanges(scenes).map(({ backupSceneId }) => backupSceneId),
  ]);
  const localAutomations = matchAutomations(resolver, backup.automations);
  const automationPlans = backup.automations.map((automation) =>
    planAutomation(resolver, automation, localAutomations.get(automation), availableSceneIds),
  );

  return {
    sceneIdsByBackupId,
    appliedRenames: findAppliedRenames(resolver, renames),
    favoriteServiceIds: backup.favorites.flatMap(
      ({ reference }) => resolver.resolveId(reference) ?? [],
    ),
    entries: {
      setupCodes: (backup.setupCodes ?? []).map((code) =>
        planSetupCode(resolver, code, missingCodes),
      ),
      favorites: backup.favorites.map((favorite) => planFavorite(resolver, favorite, pinnedIds)),
      scenes,
      sceneMeta: backup.sceneMeta.map((meta) => {
        const { id } = meta.reference;
        const sceneId = sceneIdsByBackupId.get(id) ?? '';
        return planSceneMeta(meta, localMeta.get(sceneId), availableSceneIds.has(id));
      }),
      automations: automationPlans.map(({ entry }) => entry),
      renames: renames.map((rename) => planRename(resolver, rename)),
      actions: [...scenePlans, ...automationPlans].flatMap((plan) => plan.skippedActions ?? []),
    },
  };
}
