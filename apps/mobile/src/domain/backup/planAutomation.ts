import { isGeneratedAutomationName } from '@/domain/automation/generatedNames';
import type { Automation, Schedule } from '@/domain/home/types';

import type { BackupAutomation } from './backupSchema';
import type { BackupResolver } from './createBackupResolver';
import type { AutomationChange, SkipReason } from './importPlan';
import { planActions, type ActionOwnerPlan } from './planActions';

/** A generated name such as "Porchlight 2230" means nothing to the user. */
function getDisplayName({ reference, schedule, action }: BackupAutomation): string {
  if (!isGeneratedAutomationName(reference.name)) return reference.name;
  const subject =
    action.kind === 'scene' ? action.scene.name : action.actions[0]?.reference.accessoryName;
  return [schedule.time, subject].filter(Boolean).join(' ');
}

/** Null unless it runs no scene, as after its scene's deletion or an interrupted import. */
function getIncompleteSchedule({ trigger, sceneIds }: Automation): Schedule | null {
  return trigger.kind === 'schedule' && sceneIds.length === 0 ? trigger.schedule : null;
}

/**
 * `automation` is the local match, if there is one. `availableSceneIds` holds the backup's ids of
 * the scenes that exist or will be created.
 */
export function planAutomation(
  resolver: BackupResolver,
  backupAutomation: BackupAutomation,
  automation: Automation | undefined,
  availableSceneIds: ReadonlySet<string>,
): ActionOwnerPlan<AutomationChange> {
  const { reference, action } = backupAutomation;
  const name = getDisplayName(backupAutomation);
  const skipAutomation = (reason: SkipReason): ActionOwnerPlan<AutomationChange> => ({
    entry: { name, status: 'skipped', reason },
  });

  const schedule = automation ? getIncompleteSchedule(automation) : backupAutomation.schedule;
  if (!schedule) return { entry: { name, status: 'unchanged' } };
  const home = resolver.findHome(reference);
  if (!home) return skipAutomation('unknownHome');
  if (!home.isAdministrator) return skipAutomation('notAdministrator');

  const automationId = automation?.id ?? null;
  const fields = { homeId: home.id, automationId, name: reference.name, schedule };
  if (action.kind === 'scene') {
    const backupSceneId = action.scene.id;
    if (!availableSceneIds.has(backupSceneId)) return skipAutomation('unknownScene');
    const change: AutomationChange = { ...fields, action: { kind: 'scene', backupSceneId } };
    return { entry: { name, status: 'pending', change } };
  }

  const { actions, skippedActions } = planActions(resolver, action.actions, schedule.time);
  if (actions.length === 0) return skipAutomation('unknownAccessory');
  const change: AutomationChange = { ...fields, action: { kind: 'targets', actions } };
  return { entry: { name, status: 'pending', change }, skippedActions };
}
