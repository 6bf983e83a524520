import { getSetpointDegrees } from '@/domain/temperature/setpoints';
import { convertFromCelsius, type TemperatureUnit } from '@/domain/temperature/temperatureUnits';

const KELVIN_DISPLAY_STEP = 50;

export const UNKNOWN_VALUE_TEXT = '–';

/** A measured temperature, to a tenth of a degree Celsius or a whole degree Fahrenheit. */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  const decimalPlaces = unit === 'celsius' ? 1 : 0;
  return `${Number(convertFromCelsius(celsius, unit).toFixed(decimalPlaces))}°`;
}

export function formatSetpoint(celsius: number, unit: TemperatureUnit): string {
  return `${getSetpointDegrees(celsius, unit)}°`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

export function formatKelvin(kelvin: number): string {
  return `${Math.round(kelvin / KELVIN_DISPLAY_STEP) * KELVIN_DISPLAY_STEP} K`;
}

export function formatDegrees(angle: number): string {
  return `${Math.round(angle)}°`;
}
