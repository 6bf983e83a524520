import { CONTROL_DEFINITIONS } from '@/domain/control/controlDefinitions';
import { captureSceneActions } from '@/domain/control/controlRules';
import type { Control, Role } from '@/domain/control/types';
import type { CharacteristicValue, SceneAction } from '@/domain/home/types';
import { isWritable } from '@/domain/value/permissions';
import { readBoolean, type ValueSource } from '@/domain/value/ValueSource';

import type { RoleValues } from './ControlBinding';
import { createRoleWrites } from './createRoleWrites';

const COLOR_ROLES: Role[] = ['colorTemperature', 'hue', 'saturation'];

function getCharacteristicIds(control: Control, roles: Role[]): string[] {
  return roles.flatMap((role) => control.characteristics[role]?.id ?? []);
}

/** A characteristic with no action reads as unknown. */
export function createDraftValues(actions: SceneAction[]): ValueSource {
  return {
    getValue: (id) => actions.find((action) => action.characteristicId === id)?.targetValue ?? null,
    isMoving: () => false,
  };
}

/** A scene that sets a level without setting power is edited as if it switched the control on. */
function assumePowerOn(control: Control, values: ValueSource): ValueSource {
  const powerId = control.characteristics.power?.id;
  return { ...values, getValue: (id) => values.getValue(id) ?? (id === powerId ? true : null) };
}

/** The roles that the user can set in the state that `actions` describe. */
export function getEditableRoles(control: Control, actions: SceneAction[]): Role[] {
  const values = assumePowerOn(control, createDraftValues(actions));
  const sceneRoles = CONTROL_DEFINITIONS[control.kind].getSceneRoles(control, values);
  const roles = sceneRoles.includes('brightness') ? [...sceneRoles, ...COLOR_ROLES] : sceneRoles;
  return roles.filter((role) => {
    const characteristic = control.characteristics[role];
    return characteristic !== undefined && isWritable(characteristic);
  });
}

/**
 * Applies `roleValues` to a control's scene actions, and drops those that no longer apply. A role
 * that a change of power or mode brings into use starts at its value in `defaultValues`.
 */
export function updateSceneTargets(
  control: Control,
  actions: SceneAction[],
  roleValues: RoleValues,
  defaultValues: ValueSource,
): SceneAction[] {
  const previousValues = createDraftValues(actions);
  const previousIds = getCharacteristicIds(control, getEditableRoles(control, actions));
  const wasOff = readBoolean(previousValues, control.characteristics.power) === false;
  const usesDefaults = wasOff || 'mode' in roleValues;
  const clearedIds =
    'colorTemperature' in roleValues ? getCharacteristicIds(control, ['hue', 'saturation']) : [];
  const writes = createRoleWrites(control, roleValues);

  function getNextValue(id: string): CharacteristicValue {
    if (clearedIds.includes(id)) return null;
    return (
      writes.find((write) => write.characteristicId === id)?.value ??
      previousValues.getValue(id) ??
      (usesDefaults && !previousIds.includes(id) ? defaultValues.getValue(id) : null)
    );
  }

  const nextValues = assumePowerOn(control, { ...previousValues, getValue: getNextValue });
  const nextActions = captureSceneActions(control, nextValues);
  const editableIds = [
    ...previousIds,
    ...getCharacteristicIds(control, getEditableRoles(control, nextActions)),
  ];
  // Another app can add actions that this editor does not show.
  const otherActions = actions.filter((action) => !editableIds.includes(action.characteristicId));
  return [...nextActions, ...otherActions];
}
