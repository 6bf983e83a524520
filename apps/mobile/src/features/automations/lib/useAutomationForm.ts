import { useState } from 'react';

import type { AutomationAction, AutomationSettings } from '@/domain/automation/automationRules';
import { areDaysEqual, areSchedulesEqual, EVERY_DAY } from '@/domain/automation/schedule';
import type { SceneAction } from '@/domain/home/types';
import { areActionsEqual } from '@/domain/scene/sceneActions';

/** Keeps the choices of both segments, so that switching back and forth loses neither. */
export interface AutomationFields {
  time: string;
  isDaily: boolean;
  chosenDays: number[];
  actionKind: AutomationAction['kind'];
  /** Empty until a scene is chosen. */
  sceneId: string;
  actions: SceneAction[];
}

interface AutomationForm {
  fields: AutomationFields;
  settings: AutomationSettings;
  hasChanges: boolean;
  updateFields: (changes: Partial<AutomationFields>) => void;
}

function convertSettingsToFields({ schedule, action }: AutomationSettings): AutomationFields {
  const isDaily = areDaysEqual(schedule.days, EVERY_DAY);
  return {
    time: schedule.time,
    isDaily,
    chosenDays: isDaily ? [] : schedule.days,
    actionKind: action.kind,
    sceneId: action.kind === 'scene' ? action.sceneId : '',
    actions: action.kind === 'targets' ? action.actions : [],
  };
}

function convertFieldsToSettings(fields: AutomationFields): AutomationSettings {
  const { time, isDaily, chosenDays, actionKind, sceneId, actions } = fields;
  return {
    schedule: { time, days: isDaily ? EVERY_DAY : chosenDays },
    action: actionKind === 'scene' ? { kind: 'scene', sceneId } : { kind: 'targets', actions },
  };
}

export function useAutomationForm(initialSettings: AutomationSettings): AutomationForm {
  const [initialFields] = useState(() => convertSettingsToFields(initialSettings));
  const [fields, setFields] = useState(initialFields);
  const settings = convertFieldsToSettings(fields);

  return {
    fields,
    settings,
    hasChanges:
      !areSchedulesEqual(settings.schedule, convertFieldsToSettings(initialFields).schedule) ||
      fields.actionKind !== initialFields.actionKind ||
      fields.sceneId !== initialFields.sceneId ||
      !areActionsEqual(fields.actions, initialFields.actions),
    updateFields: (changes) => setFields((previous) => ({ ...previous, ...changes })),
  };
}
