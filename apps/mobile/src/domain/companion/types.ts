// The format is described in docs/companions.md, and decoded by targets/core/Snapshot.swift.

import type { Control, ControlState } from '@/domain/control/types';
import type { Reference } from '@/domain/reference/referenceSchemas';
import type { SceneIcon } from '@/domain/scene/sceneIcons';

export const SNAPSHOT_VERSION = 1;

/**
 * "<service type>/<service index>/<characteristic type>". It identifies a characteristic within
 * its accessory, and is the same on every device.
 */
export type CharacteristicPath = string;

export interface CompanionState extends ControlState {
  /** Whether a tap in this state sends `toggle.activate` rather than `toggle.deactivate`. */
  activatesOnTap: boolean;
}

/** Applies when the characteristic at `path` is from `min` to `max`. A null bound is open. */
export interface StateRule {
  path: CharacteristicPath;
  min: number | null;
  max: number | null;
  state: CompanionState;
  /** The characteristics whose values are `state.level` and `state.upperLevel`. */
  levelPath: CharacteristicPath | null;
  upperLevelPath: CharacteristicPath | null;
}

/** The first rule that applies gives the state. */
export interface StateTable {
  rules: StateRule[];
  defaultState: CompanionState;
}

export interface ToggleWrite {
  path: CharacteristicPath;
  /** A boolean is 0 or 1. */
  value: number;
  requiresConfirmation: boolean;
  /** The state once the write is acknowledged, such as `on` or `locking`. */
  acknowledgedState: CompanionState;
}

/** Both are false while the user has not chosen a free accessory, which only the app can do. */
export interface GateSnapshot {
  isControlAllowed: boolean;
  requiresUpgrade: boolean;
}

export interface FavoriteSnapshot extends Pick<Control, 'kind' | 'name' | 'nameSuffix'> {
  reference: Reference<'service'>;
  gate: GateSnapshot;
  state: CompanionState;
  /** When `state` was last known to be true, in Unix milliseconds. Null for a cached state. */
  observedAt: number | null;
  isResponding: boolean;
  stateTable: StateTable;
  /** Null when a tap opens the detail screen. */
  toggle: { activate: ToggleWrite; deactivate: ToggleWrite } | null;
}

export interface SceneActionSnapshot {
  roomName: string;
  accessoryName: string;
  path: CharacteristicPath;
  /** A boolean is 0 or 1. */
  value: number;
}

export interface SceneSnapshot {
  reference: Reference<'scene'>;
  icon: SceneIcon;
  gate: GateSnapshot;
  requiresConfirmation: boolean;
  /** The actions that `gate` and `requiresConfirmation` were decided for. */
  actions: SceneActionSnapshot[];
  unsupportedActionCount: number;
}

export interface CompanionSnapshot {
  version: typeof SNAPSHOT_VERSION;
  isHomeAccessGranted: boolean;
  selectedHomeId: string | null;
  temperatureUnit: 'system' | 'celsius' | 'fahrenheit';
  favorites: FavoriteSnapshot[];
  scenes: SceneSnapshot[];
}
