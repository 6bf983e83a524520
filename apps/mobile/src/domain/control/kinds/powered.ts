import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import { HumidifierMode } from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState, Role } from '../types';

interface PoweredOptions extends Pick<
  ControlDefinition,
  'category' | 'serviceTypes' | 'characteristicTypes'
> {
  /** The role whose percentage the tile shows while the control is on. */
  levelRole?: Role;
  /** The roles that a scene sets, besides power, while the control is on. */
  getSettingRoles?: (control: Control, values: ValueSource) => Role[];
}

function definePoweredControl(options: PoweredOptions): ControlDefinition {
  const { levelRole, getSettingRoles, characteristicTypes, ...definition } = options;

  function getState({ characteristics }: Control, values: ValueSource): ControlState {
    const isOn = readBoolean(values, characteristics.power);
    if (isOn === null) return { status: 'unknown', isActive: false };
    if (!isOn) return { status: 'off', isActive: false };
    const level = levelRole ? readNumber(values, characteristics[levelRole]) : null;
    return { status: 'on', isActive: true, level };
  }

  return {
    ...definition,
    characteristicTypes: { power: [Type.on, Type.active], ...characteristicTypes },
    requiredRole: 'power',
    toggle: { role: 'power', activeValue: true, inactiveValue: false },
    getState,
    getSceneRoles: (control, values) =>
      getSettingRoles && getState(control, values).isActive
        ? ['power', ...getSettingRoles(control, values)]
        : ['power'],
  };
}

export const AIRFLOW_TYPES = {
  speed: [Type.rotationSpeed],
  swing: [Type.swingMode],
  childLock: [Type.lockPhysicalControls],
};

export const switchDefinition = definePoweredControl({
  category: 'switch',
  serviceTypes: [ServiceType.switch],
  characteristicTypes: {},
});

export const outletDefinition = definePoweredControl({
  category: 'outlet',
  serviceTypes: [ServiceType.outlet],
  characteristicTypes: { inUse: [Type.outletInUse] },
});

export const lightDefinition = definePoweredControl({
  category: 'light',
  serviceTypes: [ServiceType.lightbulb],
  characteristicTypes: {
    brightness: [Type.brightness],
    colorTemperature: [Type.colorTemperature],
    hue: [Type.hue],
    saturation: [Type.saturation],
  },
  levelRole: 'brightness',
  // A light shows either a color or a white, so a scene that set both would be ambiguous.
  getSettingRoles: ({ characteristics }, values) =>
    characteristics.colorTemperature && !readNumber(values, characteristics.saturation)
      ? ['brightness', 'colorTemperature']
      : ['brightness', 'hue', 'saturation'],
});

export const fanDefinition = definePoweredControl({
  category: 'other',
  serviceTypes: [ServiceType.fan, ServiceType.fanV2],
  characteristicTypes: {
    ...AIRFLOW_TYPES,
    mode: [Type.targetFanState],
    direction: [Type.rotationDirection],
  },
  levelRole: 'speed',
  getSettingRoles: () => ['mode', 'speed'],
});

export const airPurifierDefinition = definePoweredControl({
  category: 'other',
  serviceTypes: [ServiceType.airPurifier],
  characteristicTypes: {
    ...AIRFLOW_TYPES,
    mode: [Type.targetAirPurifierState],
    activity: [Type.currentAirPurifierState],
  },
  levelRole: 'speed',
  getSettingRoles: () => ['mode', 'speed'],
});

export const humidifierDefinition = definePoweredControl({
  category: 'other',
  serviceTypes: [ServiceType.humidifierDehumidifier],
  characteristicTypes: {
    ...AIRFLOW_TYPES,
    mode: [Type.targetHumidifierState],
    activity: [Type.currentHumidifierState],
    currentHumidity: [Type.currentRelativeHumidity],
    humidifierThreshold: [Type.humidifierThreshold],
    dehumidifierThreshold: [Type.dehumidifierThreshold],
    waterLevel: [Type.waterLevel],
  },
  getSettingRoles: ({ characteristics }, values) => {
    switch (readNumber(values, characteristics.mode)) {
      case HumidifierMode.humidify:
        return ['mode', 'humidifierThreshold'];
      case HumidifierMode.dehumidify:
        return ['mode', 'dehumidifierThreshold'];
      default:
        return ['mode', 'humidifierThreshold', 'dehumidifierThreshold'];
    }
  },
});

export const valveDefinition = definePoweredControl({
  category: 'other',
  serviceTypes: [ServiceType.valve, ServiceType.faucet],
  characteristicTypes: {
    inUse: [Type.inUse],
    valveType: [Type.valveType],
    duration: [Type.setDuration],
    remainingDuration: [Type.remainingDuration],
  },
});
