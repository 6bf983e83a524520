import type { Control, Role } from '@/domain/control/types';
import type { TargetValue } from '@/domain/home/types';
import { isWritable } from '@/domain/value/permissions';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';
import type { WriteOptions } from '@/store/control/createControlStore';

/** New values by role. They are written in the order of their keys. */
export type RoleValues = Partial<Record<Role, TargetValue>>;

/** Connects a panel to an accessory, or to the draft of a scene. */
export interface ControlBinding {
  control: Control;
  /** An immutable snapshot. */
  values: ValueSource;
  /** A draft shows targets, and a change to it moves nothing. */
  isDraft: boolean;
  isDisabled: boolean;
  setValues: (roleValues: RoleValues, options?: WriteOptions) => void;
}

export interface BindingProps {
  binding: ControlBinding;
}

export function readRole({ control, values }: ControlBinding, role: Role): number | null {
  return readNumber(values, control.characteristics[role]);
}

export function isRoleEditable({ control, isDisabled }: ControlBinding, role: Role): boolean {
  const characteristic = control.characteristics[role];
  return !isDisabled && characteristic !== undefined && isWritable(characteristic);
}

/** Adds the write that switches the control on, for a setting that has no effect while it is off. */
export function addPowerOn(
  { control, values }: ControlBinding,
  roleValues: RoleValues,
): RoleValues {
  const isOff = readBoolean(values, control.characteristics.power) === false;
  return isOff ? { ...roleValues, power: true } : roleValues;
}
