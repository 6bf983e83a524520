import { HomeError } from '@/domain/home/HomeError';
import type { Automation, AutomationTrigger, Schedule } from '@/domain/home/types';

import type { HomeDatabase } from './HomeDatabase';
import { assertAvailableName, listNamedObjects, renameObject } from './nameRules';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

function getEditableAutomation(database: HomeDatabase, automationId: string): Automation {
  const automation = database.getAutomation(automationId);
  database.getEditableHome(automation.homeId);
  return automation;
}

function createScheduleTrigger({ time, days }: Schedule): AutomationTrigger {
  const hasValidDays =
    days.length > 0 && days.every((day) => Number.isInteger(day) && day >= 1 && day <= 7);
  if (!TIME_PATTERN.test(time) || !hasValidDays) {
    throw new HomeError('invalidValue', `Invalid schedule: time "${time}", days [${days.join()}].`);
  }
  return { kind: 'schedule', schedule: { time, days: [...new Set(days)].sort((a, b) => a - b) } };
}

export function createAutomation(
  database: HomeDatabase,
  homeId: string,
  name: string,
  schedule: Schedule,
): string {
  const home = database.getEditableHome(homeId);
  assertAvailableName(name, listNamedObjects(home));
  const trigger = createScheduleTrigger(schedule);
  const id = database.createId('automation');
  home.automations.push({
    id,
    homeId,
    name,
    enabled: false,
    trigger,
    sceneIds: [],
    blockedReason: null,
  });
  return id;
}

export function renameAutomation(database: HomeDatabase, automationId: string, name: string): void {
  const automation = getEditableAutomation(database, automationId);
  renameObject(automation, name, listNamedObjects(database.getHome(automation.homeId)));
}

export function setSchedule(
  database: HomeDatabase,
  automationId: string,
  schedule: Schedule,
): void {
  const automation = getEditableAutomation(database, automationId);
  if (automation.trigger.kind !== 'schedule') {
    throw new HomeError('notPermitted', `The trigger of "${automationId}" is not a schedule.`);
  }
  automation.trigger = createScheduleTrigger(schedule);
}

export function addScene(database: HomeDatabase, automationId: string, sceneId: string): void {
  const automation = getEditableAutomation(database, automationId);
  if (database.getScene(sceneId).homeId !== automation.homeId) {
    throw new HomeError('notFound', `"${sceneId}" is not in the home "${automation.homeId}".`);
  }
  if (!automation.sceneIds.includes(sceneId)) automation.sceneIds.push(sceneId);
}

export function removeScene(database: HomeDatabase, automationId: string, sceneId: string): void {
  const automation = getEditableAutomation(database, automationId);
  if (!automation.sceneIds.includes(sceneId)) {
    throw new HomeError('notFound', `"${automationId}" does not run the scene "${sceneId}".`);
  }
  automation.sceneIds = automation.sceneIds.filter((id) => id !== sceneId);
}

export function setEnabled(database: HomeDatabase, automationId: string, enabled: boolean): void {
  const automation = getEditableAutomation(database, automationId);
  if (enabled && automation.sceneIds.length === 0) {
    throw new HomeError('emptyScene', `"${automationId}" has no scene and cannot be enabled.`);
  }
  automation.enabled = enabled;
}

export function deleteAutomation(database: HomeDatabase, automationId: string): void {
  const automation = getEditableAutomation(database, automationId);
  const home = database.getHome(automation.homeId);
  home.automations = home.automations.filter((other) => other !== automation);
  home.scenes = home.scenes.filter(
    (scene) => scene.origin !== 'automationOwned' || !automation.sceneIds.includes(scene.id),
  );
}
