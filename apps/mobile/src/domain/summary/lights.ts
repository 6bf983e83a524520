import { convertMiredToKelvin } from '@/domain/control/lightWrites';
import type { Control } from '@/domain/control/types';
import type { Characteristic } from '@/domain/home/types';
import { isWritable } from '@/domain/value/permissions';
import { clampValue, getValueRange } from '@/domain/value/valueRange';
import { readBoolean, readNumber, type HomeValueSource } from '@/domain/value/ValueSource';

export type LightSetting = 'brightness' | 'colorTemperature';

export const KELVIN_STEP = 100;
/** Some lights declare a range far beyond any white that they can show. */
const KELVIN_LIMITS = { min: 1500, max: 10_000 };

/** False for a light that does not respond, since its value can be stale. */
export function isLightLit(light: Control, values: HomeValueSource): boolean {
  return (
    readBoolean(values, light.characteristics.power) === true &&
    values.isResponding(light.accessoryId)
  );
}

export function getLitLights(lights: Control[], values: HomeValueSource): Control[] {
  return lights.filter((light) => isLightLit(light, values));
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
  values: HomeValueSource,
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
  return clampValue(kelvin, KELVIN_LIMITS.min, KELVIN_LIMITS.max);
}

/** The range that spans every light's own, or null when no light has an adjustable white. */
export function getSharedKelvinRange(lights: Control[]): { min: number; max: number } | null {
  const miredRanges = getSettingCharacteristics(lights, 'colorTemperature').map(getValueRange);
  if (miredRanges.length === 0) return null;
  const min = convertMiredToKelvinStep(Math.max(...miredRanges.map((range) => range.max)));
  const max = convertMiredToKelvinStep(Math.min(...miredRanges.map((range) => range.min)));
  return min < max ? { min, max } : null;
}
