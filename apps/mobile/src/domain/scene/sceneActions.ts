import {
  captureSceneActions,
  createRoleWrite,
  getControlState,
  getToggleWrite,
} from '@/domain/control/controlRules';
import type { Control, ControlState } from '@/domain/control/types';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Scene, SceneAction } from '@/domain/home/types';
import { getEnumValues } from '@/domain/value/valueRange';
import type { ValueSource } from '@/domain/value/ValueSource';
import { convertActionsToWrites } from '@/domain/write/outcomes';
import { findSensitiveActions } from '@/domain/write/sensitiveActions';

/** What a scene or an automation does. */
export type ActionSet = Pick<Scene, 'actions' | 'unsupportedActionCount'>;

export interface ControlActions {
  control: Control;
  actions: SceneAction[];
}

interface ActionDifference {
  /** Actions that are new, or whose target has changed. */
  changedActions: SceneAction[];
  removedActions: SceneAction[];
}

export function isSceneEmpty({ actions, unsupportedActionCount }: ActionSet): boolean {
  return actions.length + unsupportedActionCount === 0;
}

/** An action that the app cannot inspect could touch any accessory, so it needs the Pro tier. */
export function hasBlockedUnsupportedAction(actionSet: ActionSet, { tier }: Entitlement): boolean {
  return actionSet.unsupportedActionCount > 0 && tier !== 'pro';
}

/** Null when no control uses the characteristic, in which case the editor cannot show it. */
export function findActionControl(index: HomeIndex, action: SceneAction): Control | null {
  const serviceId = index.characteristicsById.get(action.characteristicId)?.serviceId;
  const control = index.controlsByServiceId.get(serviceId ?? '');
  const characteristics = Object.values(control?.characteristics ?? {});
  return control && characteristics.some(({ id }) => id === action.characteristicId)
    ? control
    : null;
}

/** The actions that the editor can show, by control, in the order of each control's first action. */
export function groupActionsByControl(index: HomeIndex, actions: SceneAction[]): ControlActions[] {
  const groups = new Map<string, ControlActions>();
  for (const action of actions) {
    const control = findActionControl(index, action);
    if (!control) continue;
    const group = groups.get(control.serviceId) ?? { control, actions: [] };
    group.actions.push(action);
    groups.set(control.serviceId, group);
  }
  return [...groups.values()];
}

export function countHiddenActions(index: HomeIndex, actionSet: ActionSet): number {
  const hiddenActions = actionSet.actions.filter(
    (action) =>
      index.characteristicsById.has(action.characteristicId) && !findActionControl(index, action),
  );
  return hiddenActions.length + actionSet.unsupportedActionCount;
}

/** Puts `newActions` where the control's actions were, or last if it had none. */
export function replaceControlActions(
  actions: SceneAction[],
  control: Control,
  newActions: SceneAction[],
): SceneAction[] {
  const characteristicIds = new Set(Object.values(control.characteristics).map(({ id }) => id));
  const isReplaced = (action: SceneAction): boolean =>
    characteristicIds.has(action.characteristicId);
  const firstIndex = actions.findIndex(isReplaced);
  const result = actions.filter((action) => !isReplaced(action));
  result.splice(firstIndex === -1 ? result.length : firstIndex, 0, ...newActions);
  return result;
}

export function getActionDifference(
  currentActions: SceneAction[],
  newActions: SceneAction[],
): ActionDifference {
  const currentValues = new Map(
    currentActions.map((action) => [action.characteristicId, Number(action.targetValue)]),
  );
  const newIds = new Set(newActions.map((action) => action.characteristicId));
  return {
    changedActions: newActions.filter(
      (action) => currentValues.get(action.characteristicId) !== Number(action.targetValue),
    ),
    removedActions: currentActions.filter((action) => !newIds.has(action.characteristicId)),
  };
}

export function areActionsEqual(first: SceneAction[], second: SceneAction[]): boolean {
  const { changedActions, removedActions } = getActionDifference(first, second);
  return changedActions.length + removedActions.length === 0;
}

/** The room as it is now. A door that happens to be unlocked or open is left out. */
export function captureRoomActions(
  index: HomeIndex,
  roomId: string,
  values: ValueSource,
): SceneAction[] {
  return (index.controlsByRoomId.get(roomId) ?? [])
    .map((control) => captureSceneActions(control, values))
    .filter((actions) => findSensitiveActions(index, convertActionsToWrites(actions)).length === 0)
    .flat();
}

/**
 * The actions that a control starts with in the editor: its current state or, when that is
 * unknown, off, locked or closed. Empty for a control that a scene cannot set.
 */
export function createInitialActions(control: Control, values: ValueSource): SceneAction[] {
  const capturedActions = captureSceneActions(control, values);
  if (capturedActions.length > 0) return capturedActions;
  // A kind with no toggle starts in the first mode that the accessory accepts.
  const role = control.characteristics.mode ? 'mode' : 'target';
  const characteristic = control.characteristics[role];
  const [firstMode = 0] = (characteristic && getEnumValues(characteristic)) ?? [];
  const write = getToggleWrite(control, false) ?? createRoleWrite(control, role, firstMode);
  return write ? [{ characteristicId: write.characteristicId, targetValue: write.value }] : [];
}

/** The state that the control is in once it has carried out its actions. */
export function getResultingState({ control, actions }: ControlActions): ControlState {
  const { current, target } = control.characteristics;
  return getControlState(control, {
    getValue(characteristicId) {
      const sourceId = characteristicId === current?.id ? target?.id : characteristicId;
      return actions.find((action) => action.characteristicId === sourceId)?.targetValue ?? null;
    },
    isMoving: () => false,
  });
}
