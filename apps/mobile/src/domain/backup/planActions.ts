import type { SceneAction } from '@/domain/home/types';
import { getActionDifference } from '@/domain/scene/sceneActions';
import { normalizeValue } from '@/domain/value/normalizeValue';

import type { BackupAction } from './backupSchema';
import type { BackupResolver } from './createBackupResolver';
import type { PlanEntry, SkipReason } from './importPlan';

/** The entry of a scene or an automation, with the entries of the actions that it will lack. */
export interface ActionOwnerPlan<Change> {
  entry: PlanEntry<Change>;
  skippedActions?: PlanEntry<never>[];
}

/** Maps `backupActions` to current ids. Each accessory that is left out gets one entry. */
export function planActions(
  resolver: BackupResolver,
  backupActions: BackupAction[],
  ownerName: string,
): { actions: SceneAction[]; skippedActions: PlanEntry<never>[] } {
  const actions: SceneAction[] = [];
  const skippedByAccessoryId = new Map<string, PlanEntry<never>>();
  for (const { reference, targetValue } of backupActions) {
    const characteristic = resolver.index.characteristicsById.get(
      resolver.resolveId(reference) ?? '',
    );
    const value = characteristic ? normalizeValue(characteristic, targetValue) : null;
    if (characteristic && value !== null) {
      actions.push({ characteristicId: characteristic.id, targetValue: value });
    } else {
      const reason: SkipReason = characteristic ? 'unsupportedAction' : 'unknownAccessory';
      const name = `${reference.accessoryName} (${ownerName})`;
      skippedByAccessoryId.set(reference.accessoryId, { name, status: 'skipped', reason });
    }
  }
  return { actions, skippedActions: [...skippedByAccessoryId.values()] };
}

/** Whether each of `actions` is in `allActions` with the same target. */
export function isActionSubset(actions: SceneAction[], allActions: SceneAction[]): boolean {
  return getActionDifference(allActions, actions).changedActions.length === 0;
}
