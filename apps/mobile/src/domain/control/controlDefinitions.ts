import { heaterCoolerDefinition, thermostatDefinition } from './kinds/climate';
import { garageDoorDefinition } from './kinds/garageDoor';
import { lockDefinition } from './kinds/lock';
import { blindDefinition, doorDefinition, windowDefinition } from './kinds/positioned';
import {
  airPurifierDefinition,
  fanDefinition,
  humidifierDefinition,
  lightDefinition,
  outletDefinition,
  switchDefinition,
  valveDefinition,
} from './kinds/powered';
import { securitySystemDefinition } from './kinds/securitySystem';
import { sensorDefinition } from './kinds/sensor';
import type { ControlDefinition, ControlKind } from './types';

/** In order of priority: an accessory with several kinds is described by its first. */
export const CONTROL_DEFINITIONS: Record<ControlKind, ControlDefinition> = {
  securitySystem: securitySystemDefinition,
  garageDoor: garageDoorDefinition,
  lock: lockDefinition,
  thermostat: thermostatDefinition,
  valve: valveDefinition,
  heaterCooler: heaterCoolerDefinition,
  airPurifier: airPurifierDefinition,
  humidifier: humidifierDefinition,
  blind: blindDefinition,
  window: windowDefinition,
  door: doorDefinition,
  fan: fanDefinition,
  outlet: outletDefinition,
  switch: switchDefinition,
  light: lightDefinition,
  sensor: sensorDefinition,
};

export const CONTROL_KINDS = Object.keys(CONTROL_DEFINITIONS) as ControlKind[];
