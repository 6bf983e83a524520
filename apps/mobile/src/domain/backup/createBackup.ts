import { getBackingSceneIds, type AutomationMeta } from '@/domain/automation/automationMeta';
import { getAutomationSettings, type AutomationAction } from '@/domain/automation/automationRules';
import type { Favorite } from '@/domain/favorite/favorites';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Home, SceneAction } from '@/domain/home/types';
import { createReference } from '@/domain/reference/references';
import type { Rename } from '@/domain/rename/renames';
import type { SceneMeta } from '@/domain/scene/sceneMeta';
import { getVisibleScenes } from '@/domain/scene/sceneSections';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupAction,
  type BackupAutomation,
  type BackupScene,
} from './backupSchema';

/** Everything that a backup is made from, and compared with, other than the setup codes. */
export interface Configuration {
  index: HomeIndex;
  favorites: Favorite[];
  sceneMeta: SceneMeta[];
  automationMeta: AutomationMeta[];
  renames: Rename[];
}

function describeActions(index: HomeIndex, actions: SceneAction[]): BackupAction[] {
  return actions.flatMap(({ characteristicId, targetValue }) => {
    const reference = createReference(index, 'characteristic', characteristicId);
    return reference ? [{ reference, targetValue }] : [];
  });
}

function describeScenes(configuration: Configuration, home: Home): BackupScene[] {
  const { index, sceneMeta, automationMeta } = configuration;
  return getVisibleScenes(index, home.id, sceneMeta, automationMeta).flatMap((scene) => {
    const reference = createReference(index, 'scene', scene.id);
    const actions = describeActions(index, scene.actions);
    const { unsupportedActionCount } = scene;
    return reference ? [{ reference, actions, unsupportedActionCount }] : [];
  });
}

/** Null when the action has nothing to rebuild. */
function describeAutomationAction(
  index: HomeIndex,
  action: AutomationAction,
): BackupAutomation['action'] | null {
  if (action.kind === 'scene') {
    const scene = createReference(index, 'scene', action.sceneId);
    return scene && { kind: 'scene', scene };
  }
  const actions = describeActions(index, action.actions);
  return actions.length > 0 ? { kind: 'targets', actions } : null;
}

function describeAutomations(configuration: Configuration, home: Home): BackupAutomation[] {
  const { index, automationMeta } = configuration;
  const backingSceneIds = getBackingSceneIds(index, home.id, automationMeta);
  return home.automations.flatMap((automation) => {
    const reference = createReference(index, 'automation', automation.id);
    const settings = getAutomationSettings(index, automation, backingSceneIds);
    const action = settings && describeAutomationAction(index, settings.action);
    return reference && action ? [{ reference, schedule: settings.schedule, action }] : [];
  });
}

/** A backup of every home, with no setup codes. */
export function createBackup(configuration: Configuration, now: Date): Backup {
  const { index, favorites, sceneMeta, renames } = configuration;
  const scenes = index.homes.flatMap((home) => describeScenes(configuration, home));
  const sceneIds = new Set(scenes.map(({ reference }) => reference.id));
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    favorites,
    scenes,
    sceneMeta: sceneMeta.filter(({ reference }) => sceneIds.has(reference.id)),
    automations: index.homes.flatMap((home) => describeAutomations(configuration, home)),
    renames: Object.fromEntries(renames.map((rename) => [rename.reference.id, rename])),
  };
}
