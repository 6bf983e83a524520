import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Automation, Home, Scene, SceneAction, Schedule } from '@/domain/home/types';
import { isSceneEmpty, type ActionSet } from '@/domain/scene/sceneActions';

export type AutomationAction =
  { kind: 'scene'; sceneId: string } | { kind: 'targets'; actions: SceneAction[] };

/** The part of an automation that the editor changes. */
export interface AutomationSettings {
  schedule: Schedule;
  action: AutomationAction;
}

type HubProblem = 'noHub' | 'hubDisconnected';

export type BlockedReason = HubProblem | NonNullable<Automation['blockedReason']> | 'noActions';

export function getAutomationScenes(index: HomeIndex, automation: Automation): Scene[] {
  return automation.sceneIds.flatMap((sceneId) => index.scenesById.get(sceneId) ?? []);
}

/** The actions of all the scenes that the automation runs. */
export function getEffectiveActions(index: HomeIndex, automation: Automation): ActionSet {
  const scenes = getAutomationScenes(index, automation);
  return {
    actions: scenes.flatMap((scene) => scene.actions),
    unsupportedActionCount: scenes.reduce((sum, scene) => sum + scene.unsupportedActionCount, 0),
  };
}

export function getSceneAutomations(home: Home, sceneId: string): Automation[] {
  return home.automations.filter((automation) => automation.sceneIds.includes(sceneId));
}

export function getHubProblem({ hubState }: Home): HubProblem | null {
  if (hubState === 'connected') return null;
  return hubState === 'disconnected' ? 'hubDisconnected' : 'noHub';
}

/** Why the automation will not run even when it is enabled, or null if it will. */
export function getBlockedReason(index: HomeIndex, automation: Automation): BlockedReason | null {
  const home = index.homesById.get(automation.homeId);
  const platformReason = (home && getHubProblem(home)) ?? automation.blockedReason;
  if (platformReason) return platformReason;
  return isSceneEmpty(getEffectiveActions(index, automation)) ? 'noActions' : null;
}

/** Null for an automation that the editor cannot represent, which must never be rewritten. */
export function getAutomationSettings(
  index: HomeIndex,
  automation: Automation,
  backingSceneIds: ReadonlySet<string>,
): AutomationSettings | null {
  const { trigger, sceneIds } = automation;
  if (trigger.kind !== 'schedule' || sceneIds.length > 1) return null;
  const { schedule } = trigger;
  if (sceneIds.length === 0) return { schedule, action: { kind: 'targets', actions: [] } };

  const [scene] = getAutomationScenes(index, automation);
  if (!scene || scene.origin === 'automationOwned') return null;
  return backingSceneIds.has(scene.id)
    ? { schedule, action: { kind: 'targets', actions: scene.actions } }
    : { schedule, action: { kind: 'scene', sceneId: scene.id } };
}

/** Schedules by time of day, then the other automations in the platform's order. */
export function sortAutomations(automations: Automation[]): Automation[] {
  const getSortKey = ({ trigger }: Automation): string =>
    trigger.kind === 'schedule' ? trigger.schedule.time : '24:00';
  return [...automations].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}
