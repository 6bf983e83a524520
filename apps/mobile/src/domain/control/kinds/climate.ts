import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { HeaterCoolerMode, ThermostatMode } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState, Role } from '../types';
import { AIRFLOW_TYPES } from './powered';

type ClimateMode = 'off' | 'heat' | 'cool' | 'auto';

const THERMOSTAT_MODES: Record<number, ClimateMode> = {
  [ThermostatMode.off]: 'off',
  [ThermostatMode.heat]: 'heat',
  [ThermostatMode.cool]: 'cool',
  [ThermostatMode.auto]: 'auto',
};

const HEATER_COOLER_MODES: Record<number, ClimateMode> = {
  [HeaterCoolerMode.auto]: 'auto',
  [HeaterCoolerMode.heat]: 'heat',
  [HeaterCoolerMode.cool]: 'cool',
};

/** The mode that `value` of the control's `mode` characteristic stands for. */
export function getClimateMode(control: Control, value: number | null): ClimateMode | null {
  const modes = control.kind === 'thermostat' ? THERMOSTAT_MODES : HEATER_COOLER_MODES;
  return modes[value ?? -1] ?? null;
}

function readClimateMode(control: Control, values: ValueSource): ClimateMode | null {
  if (readBoolean(values, control.characteristics.power) === false) return 'off';
  return getClimateMode(control, readNumber(values, control.characteristics.mode));
}

/** The setpoints that apply in the current mode: none, one, or heating followed by cooling. */
export function getSetpointRoles(control: Control, values: ValueSource): Role[] {
  const { targetTemperature, heatingThreshold, coolingThreshold } = control.characteristics;
  const mode = readClimateMode(control, values);
  if (mode === 'off') return [];
  if (mode === 'auto' && heatingThreshold && coolingThreshold) {
    return ['heatingThreshold', 'coolingThreshold'];
  }
  if (targetTemperature && control.kind === 'thermostat') return ['targetTemperature'];
  if (mode !== 'cool' && heatingThreshold) return ['heatingThreshold'];
  if (mode !== 'heat' && coolingThreshold) return ['coolingThreshold'];
  return targetTemperature ? ['targetTemperature'] : [];
}

function getState(control: Control, values: ValueSource): ControlState {
  const mode = readClimateMode(control, values);
  if (mode === null) return { status: 'unknown', isActive: false };
  const [level, upperLevel] = getSetpointRoles(control, values).map((role) =>
    readNumber(values, control.characteristics[role]),
  );
  return { status: mode, isActive: mode !== 'off', level, upperLevel };
}

function getSceneRoles(control: Control, values: ValueSource): Role[] {
  return readBoolean(values, control.characteristics.power) === false
    ? ['power']
    : ['power', 'mode', ...getSetpointRoles(control, values)];
}

const CLIMATE_TYPES = {
  targetTemperature: [Type.targetTemperature],
  currentTemperature: [Type.currentTemperature],
  currentHumidity: [Type.currentRelativeHumidity],
  heatingThreshold: [Type.heatingThresholdTemperature],
  coolingThreshold: [Type.coolingThresholdTemperature],
};

export const thermostatDefinition: ControlDefinition = {
  category: 'thermostat',
  serviceTypes: [ServiceType.thermostat],
  characteristicTypes: {
    ...CLIMATE_TYPES,
    mode: [Type.targetHeatingCoolingState],
    activity: [Type.currentHeatingCoolingState],
    targetHumidity: [Type.targetRelativeHumidity],
  },
  getState,
  getSceneRoles,
};

export const heaterCoolerDefinition: ControlDefinition = {
  category: 'thermostat',
  serviceTypes: [ServiceType.heaterCooler],
  characteristicTypes: {
    ...CLIMATE_TYPES,
    ...AIRFLOW_TYPES,
    power: [Type.active],
    mode: [Type.targetHeaterCoolerState],
    activity: [Type.currentHeaterCoolerState],
  },
  getState,
  getSceneRoles,
};
