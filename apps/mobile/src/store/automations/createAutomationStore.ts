import * as v from 'valibot';

import {
  automationMetaSchema,
  getBackingSceneIds,
  refreshAutomationMeta,
  type AutomationMeta,
} from '@/domain/automation/automationMeta';
import {
  getAutomationScenes,
  getAutomationSettings,
  getEffectiveActions,
  type AutomationAction,
  type AutomationSettings,
} from '@/domain/automation/automationRules';
import { createAutomationName } from '@/domain/automation/generatedNames';
import { scheduleSchema } from '@/domain/automation/schedule';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Automation, Scene } from '@/domain/home/types';
import { createReference } from '@/domain/reference/references';
import { isSceneEmpty, type ActionSet } from '@/domain/scene/sceneActions';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CoreStores } from '@/store/createCoreStores';
import type { EditResult } from '@/store/home/createHomeEditStore';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';
import { applyAutomationEdit, type AuthorizedEditResult } from '@/store/scenes/authorizeActions';
import { createTransactionRunner } from '@/store/scenes/createTransactionRunner';
import type { TransactionResult } from '@/store/scenes/runTransaction';
import { mergeDraftActions, type StepContext } from '@/store/scenes/sceneSteps';

import { createAutomation, updateAutomation, type SavedIds } from './automationSteps';

interface AutomationDraft extends AutomationSettings {
  homeId: string;
  /** Null for a new automation. */
  automationId: string | null;
}

/** No command rejects, and a failed one reverses its steps. */
export interface AutomationStore {
  record: StoredRecord<AutomationMeta[]>;
  /** The value is the automation's id. A new one is enabled, and an existing one keeps its state. */
  saveAutomation: (draft: AutomationDraft) => Promise<AuthorizedEditResult<string>>;
  /** Creates a disabled automation, which needs neither the control gate nor a confirmation. */
  restoreAutomation: (
    homeId: string,
    name: string,
    settings: AutomationSettings,
  ) => Promise<EditResult<string>>;
  setAutomationEnabled: (automationId: string, enabled: boolean) => Promise<AuthorizedEditResult>;
  deleteAutomation: (automationId: string) => Promise<EditResult>;
  start: () => Unsubscribe;
}

/** What the automation will do once `action` is saved. */
function resolveAction(
  index: HomeIndex,
  action: AutomationAction,
  backingScene?: Scene,
): ActionSet {
  if (action.kind === 'scene') {
    return index.scenesById.get(action.sceneId) ?? { actions: [], unsupportedActionCount: 0 };
  }
  return {
    actions: mergeDraftActions(index, backingScene?.actions ?? [], action.actions),
    unsupportedActionCount: backingScene?.unsupportedActionCount ?? 0,
  };
}

export function createAutomationStore(
  { homeGateway }: StoreDependencies,
  stores: CoreStores,
): AutomationStore {
  const { getIndex, reloadHomes, subscribeToIndex } = stores.home;
  const runTransaction = createTransactionRunner(reloadHomes);
  const record = stores.records.createRecord<AutomationMeta[]>({
    key: 'automationMeta',
    version: 1,
    schema: v.array(automationMetaSchema),
    defaultValue: [],
  });

  function findBackingScene(automation: Automation): Scene | undefined {
    const backingSceneIds = getBackingSceneIds(getIndex(), automation.homeId, record.getValue());
    return getAutomationScenes(getIndex(), automation).find(({ id }) => backingSceneIds.has(id));
  }

  function sendEdit(request: Promise<void>): Promise<EditResult> {
    return runTransaction((applyStep) => applyStep(request));
  }

  async function recordBackingScene(automationId: string, sceneId: string | null): Promise<void> {
    const reference = createReference(getIndex(), 'automation', automationId);
    const backingScene = createReference(getIndex(), 'scene', sceneId ?? '');
    await record.update((entries) => [
      ...entries.filter((entry) => entry.reference.id !== automationId),
      ...(reference && backingScene ? [{ reference, backingScene }] : []),
    ]);
  }

  async function commitSteps(
    action: AutomationAction,
    previousBackingScene: Scene | undefined,
    applySteps: (context: StepContext) => Promise<SavedIds>,
  ): Promise<TransactionResult<string>> {
    const result = await runTransaction((applyStep) =>
      applySteps({ homeGateway, index: getIndex(), applyStep }),
    );
    // A deletion cannot be reversed, so it comes last. If it fails, the scene becomes visible.
    if (
      result.isSaved &&
      previousBackingScene &&
      previousBackingScene.id !== result.value.sceneId
    ) {
      await sendEdit(homeGateway.deleteScene(previousBackingScene.id));
    }
    await reloadHomes();
    if (!result.isSaved) return result;
    const { automationId, sceneId } = result.value;
    await recordBackingScene(automationId, action.kind === 'targets' ? sceneId : null);
    return { isSaved: true, value: automationId };
  }

  return {
    record,
    async saveAutomation({ homeId, automationId, schedule, action: draftAction }) {
      const index = getIndex();
      const home = index.homesById.get(homeId);
      const automation = index.automationsById.get(automationId ?? '');
      if (!home || (automationId !== null && !automation)) {
        return { isSaved: false, reason: 'notFound' };
      }
      const savedSettings = automation && getAutomationSettings(index, automation, new Set());
      if (savedSettings === null) return { isSaved: false, reason: 'notPermitted' };
      if (!v.is(scheduleSchema, schedule)) return { isSaved: false, reason: 'invalidValue' };

      const backingScene = automation && findBackingScene(automation);
      const actionSet = resolveAction(index, draftAction, backingScene);
      if (isSceneEmpty(actionSet)) return { isSaved: false, reason: 'emptyScene' };
      const action =
        draftAction.kind === 'scene' ? draftAction : { ...draftAction, actions: actionSet.actions };

      const settings = { schedule, action };
      const name = createAutomationName(home, schedule.time);
      const edited = automation &&
        savedSettings && { automation, schedule: savedSettings.schedule, backingScene };
      return applyAutomationEdit(stores, actionSet, () =>
        commitSteps(action, backingScene, (context) =>
          edited
            ? updateAutomation(context, home, settings, edited)
            : createAutomation(context, home, settings, { name, enabled: true }),
        ),
      );
    },
    async restoreAutomation(homeId, name, settings) {
      const home = getIndex().homesById.get(homeId);
      if (!home) return { isSaved: false, reason: 'notFound' };
      if (isSceneEmpty(resolveAction(getIndex(), settings.action))) {
        return { isSaved: false, reason: 'emptyScene' };
      }
      return commitSteps(settings.action, undefined, (context) =>
        createAutomation(context, home, settings, { name, enabled: false }),
      );
    },
    async setAutomationEnabled(automationId, enabled) {
      const automation = getIndex().automationsById.get(automationId);
      if (!automation) return { isSaved: false, reason: 'notFound' };
      const applyEdit = (): Promise<EditResult> =>
        sendEdit(homeGateway.setAutomationEnabled(automationId, enabled)).finally(reloadHomes);
      return enabled
        ? applyAutomationEdit(stores, getEffectiveActions(getIndex(), automation), applyEdit)
        : applyEdit();
    },
    async deleteAutomation(automationId) {
      const automation = getIndex().automationsById.get(automationId);
      const backingScene = automation && findBackingScene(automation);
      const result = await sendEdit(homeGateway.deleteAutomation(automationId));
      if (result.isSaved && backingScene) await sendEdit(homeGateway.deleteScene(backingScene.id));
      await reloadHomes();
      if (result.isSaved) await recordBackingScene(automationId, null);
      return result;
    },
    start: () =>
      subscribeToIndex((index) => {
        void record.update((entries) => refreshAutomationMeta(index, entries));
      }),
  };
}
