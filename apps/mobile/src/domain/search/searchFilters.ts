import { CONTROL_DEFINITIONS } from '@/domain/control/controlDefinitions';
import { getControlState } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import { readSensor } from '@/domain/sensor/resolveSensors';
import { isLightLit } from '@/domain/summary/lights';
import type { HomeValueSource } from '@/domain/value/ValueSource';

function isOpen(control: Control, values: HomeValueSource): boolean {
  if (control.kind === 'garageDoor' || CONTROL_DEFINITIONS[control.kind].category === 'blind') {
    return getControlState(control, values).isActive;
  }
  return control.sensors.some(
    (sensor) => sensor.kind === 'contact' && readSensor(values, sensor) === 1,
  );
}

const FILTER_PREDICATES = {
  lightsOn: (control, values) => control.kind === 'light' && isLightLit(control, values),
  unlocked: (control, values) =>
    control.kind === 'lock' && getControlState(control, values).isActive,
  open: isOpen,
  noResponse: (control, values) => !values.isResponding(control.accessoryId),
} satisfies Record<string, (control: Control, values: HomeValueSource) => boolean>;

export type SearchFilter = keyof typeof FILTER_PREDICATES;

export const SEARCH_FILTERS = Object.keys(FILTER_PREDICATES) as SearchFilter[];

/** The controls that match any of `filters`, or all of them when there is no filter. */
export function filterControls(
  controls: Control[],
  filters: readonly SearchFilter[],
  values: HomeValueSource,
): Control[] {
  if (filters.length === 0) return controls;
  return controls.filter((control) =>
    filters.some((filter) => FILTER_PREDICATES[filter](control, values)),
  );
}
