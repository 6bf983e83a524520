import type { TFunction } from 'i18next';

import { getColorName } from '@/domain/color/colors';
import { convertMiredToKelvin } from '@/domain/control/lightWrites';
import type { Control, Role } from '@/domain/control/types';
import type { SceneAction } from '@/domain/home/types';
import { readBoolean, readNumber } from '@/domain/value/ValueSource';

import type { FormatContext } from './formatContext';
import { formatDegrees, formatKelvin, formatPercent, formatSetpoint } from './formatQuantities';
import { getRoleOptions, type EnumeratedRole } from './roleOptions';
import { createDraftValues } from './sceneTargets';

export function formatPosition(percent: number, t: TFunction): string {
  if (percent <= 0) return t('controls.statuses.closed');
  if (percent >= 100) return t('controls.statuses.open');
  return t('controls.levels.open', { percent: formatPercent(percent) });
}

/** A one-line summary of what `actions` set on `control`. Other controls' actions are ignored. */
export function formatTargets(
  control: Control,
  actions: SceneAction[],
  { t, temperatureUnit }: FormatContext,
): string {
  const values = createDraftValues(actions);
  if (readBoolean(values, control.characteristics.power) === false)
    return t('controls.statuses.off');

  function formatRole(
    role: Role,
    format: (value: number) => string | undefined,
  ): string | undefined {
    const value = readNumber(values, control.characteristics[role]);
    return value === null ? undefined : format(value);
  }

  function formatOption(role: EnumeratedRole): string | undefined {
    const options = getRoleOptions(control, role, t);
    return formatRole(role, (value) => options.find((option) => option.value === value)?.label);
  }

  const saturation = readNumber(values, control.characteristics.saturation) ?? 100;
  const isPositioned = ['blind', 'window', 'door'].includes(control.kind);
  const setpoints = (
    ['targetTemperature', 'heatingThreshold', 'coolingThreshold'] as const
  ).flatMap(
    (role) => formatRole(role, (celsius) => formatSetpoint(celsius, temperatureUnit)) ?? [],
  );
  const [lower, upper] = setpoints.slice(-2);

  const parts = [
    formatRole('power', () => t('controls.statuses.on')),
    isPositioned
      ? formatRole('target', (percent) => formatPosition(percent, t))
      : formatOption('target'),
    formatOption('mode'),
    lower && upper ? t('controls.levels.range', { lower, upper }) : lower,
    formatRole('brightness', formatPercent),
    formatRole('colorTemperature', (mired) => formatKelvin(convertMiredToKelvin(mired))),
    formatRole('hue', (hue) => t(`controls.colors.${getColorName({ hue, saturation })}`)),
    formatRole('speed', formatPercent),
    formatRole('humidifierThreshold', formatPercent),
    formatRole('dehumidifierThreshold', formatPercent),
    formatRole('tilt', (angle) => t('controls.levels.tilt', { angle: formatDegrees(angle) })),
  ];
  return parts.filter(Boolean).join(' · ') || t('controls.noTargets');
}
