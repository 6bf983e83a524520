import type { TFunction } from 'i18next';

import type { Control, ControlKind } from '@/domain/control/types';
import {
  DoorState,
  FanMode,
  HeaterCoolerMode,
  HumidifierMode,
  LockState,
  SecurityState,
  ThermostatMode,
} from '@/domain/hap/enumValues';
import { getEnumValues } from '@/domain/value/valueRange';
import type { controls } from '@/i18n/strings/controls';

export type EnumeratedRole = 'mode' | 'target' | 'direction';

/** Enumerated values by their string key, in display order. */
type OptionValues = Partial<Record<keyof typeof controls.options, number>>;

const OPTION_VALUES: Partial<Record<ControlKind, Partial<Record<EnumeratedRole, OptionValues>>>> = {
  airPurifier: { mode: FanMode },
  fan: { mode: FanMode, direction: { clockwise: 0, counterclockwise: 1 } },
  garageDoor: { target: { closed: DoorState.closed, open: DoorState.open } },
  heaterCooler: {
    mode: { heat: HeaterCoolerMode.heat, cool: HeaterCoolerMode.cool, auto: HeaterCoolerMode.auto },
  },
  humidifier: { mode: HumidifierMode },
  lock: { target: { locked: LockState.secured, unlocked: LockState.unsecured } },
  securitySystem: {
    target: {
      home: SecurityState.home,
      away: SecurityState.away,
      night: SecurityState.night,
      disarmed: SecurityState.disarmed,
    },
  },
  thermostat: { mode: ThermostatMode },
};

/** The labeled values of `role` that the accessory supports. Empty for a continuous role. */
export function getRoleOptions(
  control: Control,
  role: EnumeratedRole,
  t: TFunction,
): { value: number; label: string }[] {
  const characteristic = control.characteristics[role];
  const supportedValues = (characteristic && getEnumValues(characteristic)) ?? [];
  return Object.entries(OPTION_VALUES[control.kind]?.[role] ?? {})
    .filter(([, value]) => supportedValues.includes(value))
    .map(([key, value]) => ({ value, label: t(`controls.options.${key as keyof OptionValues}`) }));
}
