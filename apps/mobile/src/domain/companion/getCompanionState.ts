import { getControlState, getTapWrite, getToggleWrite } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import type { ValueSource } from '@/domain/value/ValueSource';

import type { CompanionState } from './types';

export function getCompanionState(control: Control, values: ValueSource): CompanionState {
  const state = getControlState(control, values);
  const tapWrite = getTapWrite(control, state);
  const activatesOnTap =
    tapWrite !== null && tapWrite.value === getToggleWrite(control, true)?.value;
  return { ...state, activatesOnTap };
}

/** The state that `control` would have with only the values in `valuesById` known. */
export function evaluateState(
  control: Control,
  valuesById: Record<string, number>,
  isMoving = false,
): CompanionState {
  return getCompanionState(control, {
    getValue: (characteristicId) => valuesById[characteristicId] ?? null,
    isMoving: () => isMoving,
  });
}
