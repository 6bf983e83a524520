import type { TFunction } from 'i18next';

import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import type { controls } from '@/i18n/strings/controls';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui/Icon';

import type { FormatContext } from './formatContext';
import { formatPercent, formatTemperature } from './formatQuantities';

type ValueFormatter = (value: number, context: FormatContext) => string;
type ValueKey = keyof typeof controls.sensorValues;

interface SensorPresentation {
  icon: IconName;
  tone: Tone;
  formatValue: ValueFormatter;
}

/** Indexed by the rating, in which 0 is unknown. */
const AIR_QUALITY_KEYS = [null, 'excellent', 'good', 'fair', 'inferior', 'poor'] as const;

function createBinaryFormatter(inactiveKey: ValueKey, activeKey: ValueKey): ValueFormatter {
  return (value, { t }) => t(`controls.sensorValues.${value === 0 ? inactiveKey : activeKey}`);
}

function createUnitFormatter(unit: keyof typeof controls.sensorUnits): ValueFormatter {
  return (value, { t }) => t(`controls.sensorUnits.${unit}`, { value: Math.round(value) });
}

function formatAirQuality(value: number, { t }: FormatContext): string {
  const key = AIR_QUALITY_KEYS[Math.round(value)];
  return key ? t(`controls.sensorValues.${key}`) : t('common.unknown');
}

const formatDetection = createBinaryFormatter('clear', 'detected');
const formatDensity = createUnitFormatter('density');
const formatConcentration = createUnitFormatter('partsPerMillion');

export const SENSOR_PRESENTATIONS: Record<SensorKind, SensorPresentation> = {
  smoke: { icon: 'smoke-detector-variant', tone: 'danger', formatValue: formatDetection },
  carbonMonoxide: { icon: 'molecule-co', tone: 'danger', formatValue: formatDetection },
  leak: {
    icon: 'water-alert-outline',
    tone: 'danger',
    formatValue: createBinaryFormatter('dry', 'detected'),
  },
  contact: { icon: 'door', tone: 'success', formatValue: createBinaryFormatter('closed', 'open') },
  airQuality: { icon: 'leaf', tone: 'success', formatValue: formatAirQuality },
  motion: { icon: 'motion-sensor', tone: 'success', formatValue: formatDetection },
  temperature: {
    icon: 'thermometer',
    tone: 'accent',
    formatValue: (value, { temperatureUnit }) => formatTemperature(value, temperatureUnit),
  },
  occupancy: {
    icon: 'account-outline',
    tone: 'success',
    formatValue: createBinaryFormatter('clear', 'occupied'),
  },
  humidity: { icon: 'water-percent', tone: 'cool', formatValue: formatPercent },
  carbonDioxideLevel: { icon: 'molecule-co2', tone: 'cool', formatValue: formatConcentration },
  carbonDioxide: {
    icon: 'molecule-co2',
    tone: 'cool',
    formatValue: createBinaryFormatter('normal', 'high'),
  },
  carbonMonoxideLevel: { icon: 'molecule-co', tone: 'cool', formatValue: formatConcentration },
  light: { icon: 'white-balance-sunny', tone: 'lighting', formatValue: createUnitFormatter('lux') },
  pm25: { icon: 'blur', tone: 'cool', formatValue: formatDensity },
  pm10: { icon: 'grain', tone: 'cool', formatValue: formatDensity },
  voc: { icon: 'scent', tone: 'cool', formatValue: formatDensity },
  ozone: { icon: 'molecule', tone: 'cool', formatValue: formatDensity },
  nitrogenDioxide: { icon: 'molecule', tone: 'cool', formatValue: formatDensity },
  sulfurDioxide: { icon: 'molecule', tone: 'cool', formatValue: formatDensity },
};

export function formatSensorLabel(kind: SensorKind, t: TFunction): string {
  return t(`controls.sensorLabels.${kind}`);
}

/** `value` is in the unit of its kind, so a temperature is in Celsius. */
export function formatSensorValue(
  kind: SensorKind,
  value: number | null,
  context: FormatContext,
): string {
  return value === null
    ? context.t('common.unknown')
    : SENSOR_PRESENTATIONS[kind].formatValue(value, context);
}

/** A name that distinguishes `sensor` from the other sensors of its accessory. */
export function formatSensorName(sensor: Sensor, index: HomeIndex, t: TFunction): string {
  const label = formatSensorLabel(sensor.kind, t);
  const accessorySensors = index.sensorsByAccessoryId.get(sensor.accessoryId) ?? [];
  const sameKindSensors = accessorySensors.filter(({ kind }) => kind === sensor.kind);
  if (sameKindSensors.length < 2) return label;

  const getServiceName = ({ characteristic }: Sensor): string =>
    index.servicesById.get(characteristic.serviceId)?.name.trim() ?? '';
  const serviceName = getServiceName(sensor);
  const sameNameSensors = sameKindSensors.filter((other) => getServiceName(other) === serviceName);
  if (serviceName && sameNameSensors.length === 1) return serviceName;

  const ordinal =
    sameKindSensors.findIndex((other) => other.characteristic.id === sensor.characteristic.id) + 1;
  return t('controls.nameWithOrdinal', { name: label, ordinal });
}
