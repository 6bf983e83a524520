import type { Characteristic } from '@/domain/home/types';
import { normalizeValue } from '@/domain/value/normalizeValue';
import { findNearestValue, getValueRange } from '@/domain/value/valueRange';

import { convertFromCelsius, convertToCelsius, type TemperatureUnit } from './temperatureUnits';

/** The finest step that the user can choose, whatever step the accessory declares. */
const DISPLAY_STEPS: Record<TemperatureUnit, number> = { celsius: 0.5, fahrenheit: 1 };

/** Bounds the list of setpoints when an accessory declares a range such as -273 to 1000. */
const MIN_SETPOINT_CELSIUS = -50;
const MAX_SETPOINT_CELSIUS = 150;

/** The number that the user sees for a setpoint of `celsius`. */
export function getSetpointDegrees(celsius: number, unit: TemperatureUnit): number {
  const step = DISPLAY_STEPS[unit];
  return Math.round(convertFromCelsius(celsius, unit) / step) * step;
}

/**
 * The Celsius values that the user can choose for `characteristic`, in ascending order. The
 * accessory accepts each of them, and no two are displayed as the same number in `unit`.
 */
export function listSetpoints(characteristic: Characteristic, unit: TemperatureUnit): number[] {
  const { min, max } = getValueRange(characteristic);
  const firstDegrees = getSetpointDegrees(Math.max(min, MIN_SETPOINT_CELSIUS), unit);
  const lastDegrees = getSetpointDegrees(Math.min(max, MAX_SETPOINT_CELSIUS), unit);
  const setpointsByDegrees = new Map<number, number>();
  for (let degrees = firstDegrees; degrees <= lastDegrees; degrees += DISPLAY_STEPS[unit]) {
    const nearestValue = normalizeValue(characteristic, convertToCelsius(degrees, unit));
    // The write path normalizes again, which moves a maximum that is not on a step.
    const celsius = nearestValue === null ? null : normalizeValue(characteristic, nearestValue);
    if (typeof celsius === 'number') {
      setpointsByDegrees.set(getSetpointDegrees(celsius, unit), celsius);
    }
  }
  return [...setpointsByDegrees.values()];
}

export function findNearestSetpoint(setpoints: number[], celsius: number): number | undefined {
  return findNearestValue(setpoints, celsius);
}

/** The next setpoint that is displayed differently from `celsius`, if the range has one. */
export function findAdjacentSetpoint(
  setpoints: number[],
  celsius: number,
  direction: 1 | -1,
  unit: TemperatureUnit,
): number | undefined {
  const degrees = getSetpointDegrees(celsius, unit);
  const candidates = setpoints.filter(
    (setpoint) => (getSetpointDegrees(setpoint, unit) - degrees) * direction > 0,
  );
  return direction === 1 ? candidates[0] : candidates.at(-1);
}
