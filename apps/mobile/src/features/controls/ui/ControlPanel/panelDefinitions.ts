import type { ComponentType } from 'react';

import type { ControlKind } from '@/domain/control/types';

import type { BindingProps } from '../../lib/ControlBinding';
import { ClimateHero } from '../ClimateHero';
import { MotorHero } from '../MotorHero';
import { PowerHero } from '../PowerHero';
import type { SettingRole } from '../RoleSetting';
import { SecurityHero } from '../SecurityHero';
import { ClimatePicker, PowerPicker, TargetPicker } from './statePickers';

interface PanelDefinition {
  /** The main control on the detail screen. Without one, the state is only shown. */
  Hero?: ComponentType<BindingProps>;
  /** The compact replacement for `Hero` in the scene editor. */
  StatePicker?: ComponentType<BindingProps>;
  /** In display order. A role that the accessory lacks is omitted. */
  settingRoles: SettingRole[];
}

const POWERED = { Hero: PowerHero, StatePicker: PowerPicker };
const CLIMATE = { Hero: ClimateHero, StatePicker: ClimatePicker };
const POSITIONED: PanelDefinition = { Hero: MotorHero, settingRoles: ['target', 'tilt'] };

export const PANEL_DEFINITIONS: Record<ControlKind, PanelDefinition> = {
  airPurifier: { ...POWERED, settingRoles: ['mode', 'speed', 'swing', 'childLock'] },
  blind: POSITIONED,
  door: POSITIONED,
  fan: { ...POWERED, settingRoles: ['mode', 'speed', 'direction', 'swing', 'childLock'] },
  garageDoor: { Hero: MotorHero, StatePicker: TargetPicker, settingRoles: [] },
  heaterCooler: { ...CLIMATE, settingRoles: ['speed', 'swing', 'childLock'] },
  humidifier: {
    ...POWERED,
    settingRoles: [
      'mode',
      'humidifierThreshold',
      'dehumidifierThreshold',
      'speed',
      'swing',
      'childLock',
      'waterLevel',
    ],
  },
  light: { ...POWERED, settingRoles: ['brightness', 'colorTemperature', 'hue'] },
  lock: { Hero: MotorHero, StatePicker: TargetPicker, settingRoles: [] },
  outlet: { ...POWERED, settingRoles: ['inUse'] },
  securitySystem: { Hero: SecurityHero, StatePicker: TargetPicker, settingRoles: [] },
  sensor: { settingRoles: [] },
  switch: { ...POWERED, settingRoles: [] },
  thermostat: { ...CLIMATE, settingRoles: ['targetHumidity'] },
  valve: { ...POWERED, settingRoles: ['duration', 'inUse', 'remainingDuration'] },
  window: POSITIONED,
};
