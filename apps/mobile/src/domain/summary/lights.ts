import { convertMiredToKelvin, isLightOn } from '@/domain/control/lightWrites';
import type { Control } from '@/domain/control/types';
import type { Characteristic } from '@/domain/home/types';
import { isWritable } from '@/domain/value/permissions';
import { getValueRange } from '@/domain/value/valueRange';
import { readNumber } from '@/domain/value/ValueSource';

import type { ReachableValues } from './ReachableValues';

export type LightSetting = 'brightness' | 'colorTemperature';

export const KELVIN_STEP = 100;
/** Some lights declare a range far beyond any white that they can show. */
const KELVIN_LIMITS = { min: 1500, max: 10_000 };

export function getLitLights(lights: Control[], values: ReachableValues): Control[] {
  return lights.filter(
    (light) => isLightOn(light, values) && values.isResponding(light.accessoryId),
  );
}

/** The characteristics through which `lights` accept `setting`. */
export function getSettingCharacteristics(
  lights: Control[],
  setting: LightSetting,
): Characteristic[] {
  return lights.flatMap((light) => light.characteristics[setting] ?? []).filter(isWritable);
}

/** The mean over the lights that are on, or over all lights if none of those has `setting`. */
export function getMeanSetting(
  lights: Control[],
  setting: LightSetting,
  values: ReachableValues,
): number | null {
  const readLevels = (controls: Control[]): number[] =>
    controls.flatMap((light) => readNumber(values, light.characteristics[setting]) ?? []);
  const litLevels = readLevels(getLitLights(lights, values));
  const levels = litLevels.length > 0 ? litLevels : readLevels(lights);
  return levels.length > 0 ? levels.reduce((sum, level) => sum + level) / levels.length : null;
}

/** Converts to kelvin in whole steps, within the limits of a visible white. */
export function convertMiredToKelvinStep(mired: number): number {
  const kelvin = Math.round(convertMiredToKelvin(Math.max(mired, 1)) / KELVIN_STEP) * KELVIN_STEP;
  return Math.min(KELVIN_LIMITS.max, Math.max(KELVIN_LIMITS.min, kelvin));
}

/** The range that spans every light's own, or null when no light has an adjustable white. */
export function getSharedKelvinRange(lights: Control[]): { min: number; max: number } | null {
  const miredRanges = getSettingCharacteristics(lights, 'colorTemperature').map(getValueRange);
  if (miredRanges.length === 0) return null;
  const min = convertMiredToKelvinStep(Math.max(...miredRanges.map((range) => range.max)));
  const max = convertMiredToKelvinStep(Math.min(...miredRanges.map((range) => range.min)));
  return min < max ? { min, max } : null;
}
