import type { AutomationAction, AutomationSettings } from '@/domain/automation/automationRules';
import {
  createAutomationName,
  createBackingSceneName,
  isGeneratedAutomationName,
} from '@/domain/automation/generatedNames';
import { areSchedulesEqual } from '@/domain/automation/schedule';
import { getHomeErrorReason } from '@/domain/home/HomeError';
import type { Automation, Home, Scene, Schedule } from '@/domain/home/types';
import {
  createSceneWithActions,
  updateSceneActions,
  type StepContext,
} from '@/store/scenes/sceneSteps';

export interface SavedIds {
  automationId: string;
  sceneId: string;
}

/** An existing automation that the editor can represent. */
interface EditedAutomation {
  automation: Automation;
  schedule: Schedule;
  backingScene: Scene | undefined;
}

/** Resolves with the id of the scene that performs `action`. */
async function saveActionScene(
  context: StepContext,
  home: Home,
  action: AutomationAction,
  backingScene?: Scene,
): Promise<string> {
  if (action.kind === 'scene') return action.sceneId;
  if (!backingScene) {
    return createSceneWithActions(context, home.id, createBackingSceneName(home), action.actions);
  }
  await updateSceneActions(context, backingScene, action.actions);
  return backingScene.id;
}

export async function createAutomation(
  context: StepContext,
  home: Home,
  { schedule, action }: AutomationSettings,
  { name, enabled }: Pick<Automation, 'name' | 'enabled'>,
): Promise<SavedIds> {
  const { homeGateway, applyStep } = context;
  const sceneId = await saveActionScene(context, home, action);
  const automationId = await applyStep(
    homeGateway.createAutomation(home.id, name, schedule),
    (id) => homeGateway.deleteAutomation(id),
  );
  await applyStep(homeGateway.addAutomationScene(automationId, sceneId));
  try {
    if (enabled) await applyStep(homeGateway.setAutomationEnabled(automationId, true));
  } catch (error) {
    // The automation stays saved and disabled, and the list explains the missing hub.
    if (getHomeErrorReason(error) !== 'noHub') throw error;
  }
  return { automationId, sceneId };
}

export async function updateAutomation(
  context: StepContext,
  home: Home,
  { schedule, action }: AutomationSettings,
  { automation, schedule: savedSchedule, backingScene }: EditedAutomation,
): Promise<SavedIds> {
  const { homeGateway, applyStep } = context;
  const { id, name } = automation;
  const sceneId = await saveActionScene(context, home, action, backingScene);

  if (!areSchedulesEqual(schedule, savedSchedule)) {
    await applyStep(homeGateway.setAutomationSchedule(id, schedule), () =>
      homeGateway.setAutomationSchedule(id, savedSchedule),
    );
  }
  if (schedule.time !== savedSchedule.time && isGeneratedAutomationName(name)) {
    await applyStep(
      homeGateway.renameAutomation(id, createAutomationName(home, schedule.time)),
      () => homeGateway.renameAutomation(id, name),
    );
  }

  const [savedSceneId] = automation.sceneIds;
  if (sceneId === savedSceneId) return { automationId: id, sceneId };
  await applyStep(homeGateway.addAutomationScene(id, sceneId), () =>
    homeGateway.removeAutomationScene(id, sceneId),
  );
  if (savedSceneId !== undefined) {
    await applyStep(homeGateway.removeAutomationScene(id, savedSceneId), () =>
      homeGateway.addAutomationScene(id, savedSceneId),
    );
  }
  return { automationId: id, sceneId };
}
