import { getToggleWrite } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import { checkControlGate } from '@/domain/entitlement/checkControlGate';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import { getAccessoryIds, locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { SceneAction } from '@/domain/home/types';
import { createReference } from '@/domain/reference/references';
import type { VisibleScene } from '@/domain/scene/sceneSections';
import type { ValueSource } from '@/domain/value/ValueSource';
import { findSensitiveActions } from '@/domain/write/sensitiveActions';

import { buildStateTable } from './buildStateTable';
import { getCharacteristicPath } from './getCharacteristicPath';
import { evaluateState, getCompanionState } from './getCompanionState';
import {
  SNAPSHOT_VERSION,
  type CompanionSnapshot,
  type FavoriteSnapshot,
  type GateSnapshot,
  type SceneActionSnapshot,
  type SceneSnapshot,
  type ToggleWrite,
} from './types';

export interface SnapshotSource extends Pick<
  CompanionSnapshot,
  'isHomeAccessGranted' | 'selectedHomeId' | 'temperatureUnit'
> {
  index: HomeIndex;
  entitlement: Entitlement;
  /** In display order. */
  favorites: Control[];
  /** In display order. */
  scenes: VisibleScene[];
  values: ValueSource;
  isResponding: (accessoryId: string) => boolean;
  /** When the accessory's values were last known to be current, in Unix milliseconds. */
  getObservedAt: (accessoryId: string) => number | null;
}

function buildGate({ entitlement, index }: SnapshotSource, accessoryIds: string[]): GateSnapshot {
  const decision = checkControlGate(entitlement, index, accessoryIds);
  return { isControlAllowed: decision === 'allowed', requiresUpgrade: decision === 'blocked' };
}

function buildToggleWrite(
  index: HomeIndex,
  control: Control,
  isActive: boolean,
): ToggleWrite | null {
  const write = getToggleWrite(control, isActive);
  if (!write) return null;
  const value = Number(write.value);
  const valuesById = { [write.characteristicId]: value };
  // The state of a moving control depends on where it starts, which is taken to be the other end.
  const { current } = control.characteristics;
  const reverseWrite = getToggleWrite(control, !isActive);
  if (current && reverseWrite) valuesById[current.id] = Number(reverseWrite.value);
  return {
    path: getCharacteristicPath(index, write.characteristicId),
    value,
    requiresConfirmation: findSensitiveActions(index, [write]).length > 0,
    acknowledgedState: evaluateState(control, valuesById, true),
  };
}

function buildFavorite(source: SnapshotSource, control: Control): FavoriteSnapshot[] {
  const { index } = source;
  const reference = createReference(index, 'service', control.serviceId);
  if (!reference) return [];
  const activate = buildToggleWrite(index, control, true);
  const deactivate = buildToggleWrite(index, control, false);
  return [
    {
      reference,
      kind: control.kind,
      name: control.name,
      nameSuffix: control.nameSuffix,
      gate: buildGate(source, [control.accessoryId]),
      state: getCompanionState(control, source.values),
      observedAt: source.getObservedAt(control.accessoryId),
      isResponding: source.isResponding(control.accessoryId),
      stateTable: buildStateTable(index, control),
      toggle: activate && deactivate && { activate, deactivate },
    },
  ];
}

function buildSceneAction(index: HomeIndex, action: SceneAction): SceneActionSnapshot {
  const location = locateCharacteristic(index, action.characteristicId);
  const accessory = index.accessoriesById.get(location?.accessoryId ?? '');
  return {
    roomName: index.roomsById.get(accessory?.roomId ?? '')?.name ?? '',
    accessoryName: accessory?.name ?? '',
    path: getCharacteristicPath(index, action.characteristicId),
    value: Number(action.targetValue),
  };
}

/** An action that the app cannot read could touch any accessory, so it needs Pro. */
function buildSceneGate(source: SnapshotSource, scene: VisibleScene): GateSnapshot {
  return scene.unsupportedActionCount > 0 && source.entitlement.tier !== 'pro'
    ? { isControlAllowed: false, requiresUpgrade: true }
    : buildGate(source, getAccessoryIds(source.index, scene.actions));
}

function buildScene(source: SnapshotSource, scene: VisibleScene): SceneSnapshot[] {
  const { index } = source;
  const reference = createReference(index, 'scene', scene.id);
  if (!reference) return [];
  const writes = scene.actions.map(({ characteristicId, targetValue }) => ({
    characteristicId,
    value: targetValue,
  }));
  // HomeKit returns actions in no fixed order, which must not count as a change.
  const actions = [...scene.actions].sort((first, second) =>
    first.characteristicId < second.characteristicId ? -1 : 1,
  );
  return [
    {
      reference,
      icon: scene.icon,
      gate: buildSceneGate(source, scene),
      requiresConfirmation: findSensitiveActions(index, writes).length > 0,
      actions: actions.map((action) => buildSceneAction(index, action)),
      unsupportedActionCount: scene.unsupportedActionCount,
    },
  ];
}

export function buildCompanionSnapshot(source: SnapshotSource): CompanionSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    isHomeAccessGranted: source.isHomeAccessGranted,
    selectedHomeId: source.selectedHomeId,
    temperatureUnit: source.temperatureUnit,
    favorites: source.favorites.flatMap((control) => buildFavorite(source, control)),
    scenes: source.scenes.flatMap((scene) => buildScene(source, scene)),
  };
}
