export type TemperatureUnit = 'celsius' | 'fahrenheit';

export function resolveTemperatureUnit(
  preference: TemperatureUnit | 'system',
  systemUnit: TemperatureUnit,
): TemperatureUnit {
  return preference === 'system' ? systemUnit : preference;
}

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? celsius : (celsius * 9) / 5 + 32;
}

export function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? degrees : ((degrees - 32) * 5) / 9;
}
