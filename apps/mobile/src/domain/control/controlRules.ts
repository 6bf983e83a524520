import type { CharacteristicWrite, SceneAction, TargetValue } from '@/domain/home/types';
import { normalizeValue } from '@/domain/value/normalizeValue';
import { isWritable } from '@/domain/value/permissions';
import { readNumber, type ValueSource } from '@/domain/value/ValueSource';

import { CONTROL_DEFINITIONS } from './controlDefinitions';
import type { Control, ControlState, Role } from './types';

export function getControlState(control: Control, values: ValueSource): ControlState {
  return CONTROL_DEFINITIONS[control.kind].getState(control, values);
}

/** The normalized write of `value` to `role`, or null if the control does not accept it. */
export function createRoleWrite(
  control: Control,
  role: Role,
  value: TargetValue,
): CharacteristicWrite | null {
  const characteristic = control.characteristics[role];
  if (!characteristic || !isWritable(characteristic)) return null;
  const normalizedValue = normalizeValue(characteristic, value);
  return normalizedValue === null
    ? null
    : { characteristicId: characteristic.id, value: normalizedValue };
}

/** The write that turns on, unlocks or opens (`isActive`), or that does the reverse. */
export function getToggleWrite(control: Control, isActive: boolean): CharacteristicWrite | null {
  const { toggle } = CONTROL_DEFINITIONS[control.kind];
  if (!toggle) return null;
  return createRoleWrite(
    control,
    toggle.role,
    isActive ? toggle.activeValue : toggle.inactiveValue,
  );
}

/** The write for a tap on the tile, or null when a tap opens the detail screen. */
export function getTapWrite(control: Control, state: ControlState): CharacteristicWrite | null {
  const activatingStatuses = CONTROL_DEFINITIONS[control.kind].toggle?.activatingStatuses;
  return getToggleWrite(control, activatingStatuses?.includes(state.status) ?? !state.isActive);
}

/** The scene actions that reproduce the control's state in `values`. Unknown values are omitted. */
export function captureSceneActions(control: Control, values: ValueSource): SceneAction[] {
  return CONTROL_DEFINITIONS[control.kind].getSceneRoles(control, values).flatMap((role) => {
    const value = readNumber(values, control.characteristics[role]);
    const write = value === null ? null : createRoleWrite(control, role, value);
    return write ? [{ characteristicId: write.characteristicId, targetValue: write.value }] : [];
  });
}
