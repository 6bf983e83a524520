import type { TFunction } from 'i18next';

import type { Control, ControlState } from '@/domain/control/types';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';

import type { FormatContext } from './formatContext';
import { formatPercent, formatSetpoint } from './formatQuantities';
import { formatSensorLabel, formatSensorValue } from './sensorPresentations';

export function formatControlKind(control: Control, t: TFunction): string {
  const [mainSensor] = control.sensors;
  return mainSensor ? formatSensorLabel(mainSensor.kind, t) : t(`controls.kinds.${control.kind}`);
}

export function formatControlName(control: Control, t: TFunction): string {
  const { name, nameSuffix } = control;
  const kind = formatControlKind(control, t);
  if (nameSuffix === null) return name || kind;
  return nameSuffix.ordinal === null
    ? t('controls.nameWithKind', { name, kind: kind.toLowerCase() })
    : t('controls.nameWithOrdinal', { name, ordinal: nameSuffix.ordinal });
}

function formatReading(control: Control, state: ControlState, context: FormatContext): string {
  const { sensorKind, level = null, isActive } = state;
  if (!sensorKind) return context.t('common.unknown');
  // An alarm replaces the main reading, so "Detected" alone would describe the wrong sensor.
  if (isActive && isAlarmKind(sensorKind) && sensorKind !== control.sensors[0]?.kind) {
    return context.t('controls.alarmDetected', { label: formatSensorLabel(sensorKind, context.t) });
  }
  return formatSensorValue(sensorKind, level, context);
}

export function formatControlState(
  control: Control,
  state: ControlState,
  context: FormatContext,
): string {
  const { t, temperatureUnit } = context;
  const { status, level = null, upperLevel = null } = state;
  if (status === 'reading') return formatReading(control, state, context);
  if (level === null) return t(`controls.statuses.${status}`);

  if (status === 'heat' || status === 'cool' || status === 'auto') {
    const temperature = formatSetpoint(level, temperatureUnit);
    return upperLevel === null
      ? t(`controls.levels.${status}`, { temperature })
      : t('controls.levels.range', {
          lower: temperature,
          upper: formatSetpoint(upperLevel, temperatureUnit),
        });
  }
  if (status === 'on' && level > 0) return formatPercent(level);
  if (status === 'open' && level < 100) {
    return t('controls.levels.open', { percent: formatPercent(level) });
  }
  return t(`controls.statuses.${status}`);
}
