import { getClimateMode, getSetpointRoles } from '@/domain/control/kinds/climate';
import type { Role } from '@/domain/control/types';
import {
  findAdjacentSetpoint,
  findNearestSetpoint,
  listSetpoints,
} from '@/domain/temperature/setpoints';
import type { TemperatureUnit } from '@/domain/temperature/temperatureUnits';
import { separateThresholds } from '@/domain/temperature/thresholds';

import { isRoleEditable, readRole, type ControlBinding } from './ControlBinding';

/** The first value of a setpoint whose current value is unknown. */
const INITIAL_CELSIUS = 20;

interface SetpointState {
  role: Role;
  purpose: 'heat' | 'cool' | 'auto';
  celsius: number | null;
  setpoints: number[];
  isEditable: boolean;
}

export interface SetpointModel extends SetpointState {
  /** The value after one step, or undefined at the end of the range. */
  findNext: (direction: 1 | -1) => number | undefined;
  /** Also moves the opposite threshold if the two would cross. */
  setCelsius: (celsius: number) => void;
}

function getPurpose(binding: ControlBinding, role: Role): SetpointState['purpose'] {
  if (role === 'heatingThreshold') return 'heat';
  if (role === 'coolingThreshold') return 'cool';
  const mode = getClimateMode(binding.control, readRole(binding, 'mode'));
  return mode === 'heat' || mode === 'cool' ? mode : 'auto';
}

function getSetpointState(
  binding: ControlBinding,
  role: Role,
  unit: TemperatureUnit,
): SetpointState {
  const characteristic = binding.control.characteristics[role];
  const setpoints = characteristic ? listSetpoints(characteristic, unit) : [];
  const isEditable = isRoleEditable(binding, role) && setpoints.length > 1;
  return {
    role,
    purpose: getPurpose(binding, role),
    celsius: readRole(binding, role),
    setpoints,
    isEditable,
  };
}

function writeSetpoint(
  binding: ControlBinding,
  changed: SetpointState,
  opposite: SetpointState | undefined,
  celsius: number,
): void {
  if (!opposite || opposite.celsius === null) return binding.setValues({ [changed.role]: celsius });
  const result = separateThresholds(
    { celsius, setpoints: changed.setpoints },
    { celsius: opposite.celsius, setpoints: opposite.isEditable ? opposite.setpoints : [] },
    opposite.purpose === 'cool' ? 1 : -1,
  );
  if (!result) return;
  // The opposite threshold is written first, so that the accessory never holds a crossed pair.
  binding.setValues({
    ...(result.oppositeCelsius !== opposite.celsius && { [opposite.role]: result.oppositeCelsius }),
    [changed.role]: result.changedCelsius,
  });
}

/** The setpoints of the current mode: none, one, or heating followed by cooling. */
export function createSetpointModels(
  binding: ControlBinding,
  unit: TemperatureUnit,
): SetpointModel[] {
  const states = getSetpointRoles(binding.control, binding.values).map((role) =>
    getSetpointState(binding, role, unit),
  );
  return states.map((state) => ({
    ...state,
    findNext: (direction) =>
      state.celsius === null
        ? findNearestSetpoint(state.setpoints, INITIAL_CELSIUS)
        : findAdjacentSetpoint(state.setpoints, state.celsius, direction, unit),
    setCelsius: (celsius) =>
      writeSetpoint(
        binding,
        state,
        states.find((other) => other !== state),
        celsius,
      ),
  }));
}
