import type { Control, ControlKind, ControlState, ControlStatus } from '@/domain/control/types';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui/Icon';

import { findLightIcons, type IconPair } from './nameIcons';
import { SENSOR_PRESENTATIONS } from './sensorPresentations';

interface ControlPresentation extends IconPair {
  tone: Tone;
}

const CONTROL_PRESENTATIONS: Record<ControlKind, ControlPresentation> = {
  airPurifier: { tone: 'cool', active: 'air-purifier', inactive: 'air-purifier' },
  blind: { tone: 'cool', active: 'blinds-horizontal', inactive: 'blinds-horizontal-closed' },
  door: { tone: 'success', active: 'door-open', inactive: 'door-closed' },
  fan: { tone: 'cool', active: 'fan', inactive: 'fan' },
  garageDoor: { tone: 'success', active: 'garage-open-variant', inactive: 'garage-variant' },
  heaterCooler: {
    tone: 'accent',
    active: 'sun-snowflake-variant',
    inactive: 'sun-snowflake-variant',
  },
  humidifier: { tone: 'cool', active: 'air-humidifier', inactive: 'air-humidifier' },
  light: { tone: 'lighting', active: 'lightbulb', inactive: 'lightbulb-outline' },
  lock: { tone: 'success', active: 'lock-open-variant', inactive: 'lock-outline' },
  outlet: { tone: 'lighting', active: 'power-plug', inactive: 'power-plug-outline' },
  securitySystem: { tone: 'success', active: 'shield-home', inactive: 'shield-off-outline' },
  sensor: { tone: 'success', active: 'access-point', inactive: 'access-point' },
  switch: {
    tone: 'lighting',
    active: 'toggle-switch-variant',
    inactive: 'toggle-switch-variant-off',
  },
  thermostat: { tone: 'accent', active: 'thermostat', inactive: 'thermostat' },
  valve: { tone: 'cool', active: 'water', inactive: 'water-outline' },
  window: { tone: 'cool', active: 'window-open-variant', inactive: 'window-closed-variant' },
};

const STATUS_ICONS: Partial<Record<ControlStatus, IconName>> = {
  jammed: 'lock-alert',
  obstructed: 'alert',
  triggered: 'alarm-light',
};

const STATUS_TONES: Partial<Record<ControlStatus, Tone>> = {
  cool: 'cool',
  jammed: 'danger',
  obstructed: 'danger',
  triggered: 'danger',
};

function getPresentation(control: Control, state?: ControlState): ControlPresentation {
  const sensorKind = state?.sensorKind ?? control.sensors[0]?.kind;
  if (sensorKind) {
    const { icon, tone } = SENSOR_PRESENTATIONS[sensorKind];
    return { tone, active: icon, inactive: icon };
  }
  const lightIcons = control.kind === 'light' ? findLightIcons(control.name) : undefined;
  return { ...CONTROL_PRESENTATIONS[control.kind], ...lightIcons };
}

/** Without `state`, returns the icon that stands for the control in a list. */
export function getControlIcon(control: Control, state?: ControlState): IconName {
  const { active, inactive } = getPresentation(control, state);
  // An open padlock or door would state something about the home.
  if (!state) return ['lock', 'door', 'garageDoor'].includes(control.kind) ? inactive : active;
  return STATUS_ICONS[state.status] ?? (state.isActive ? active : inactive);
}

/** The tone to use while the control is active. */
export function getControlTone(control: Control, state?: ControlState): Tone {
  return (state && STATUS_TONES[state.status]) ?? getPresentation(control, state).tone;
}
