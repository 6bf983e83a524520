import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import type { Characteristic, CharacteristicValue, TargetValue } from '@/domain/home/types';

export const POSITION_TOLERANCE = 2;

/** Accessories convert these values to their own scale and back, so reports differ slightly. */
const TOLERANCES: Record<string, number> = {
  [Type.brightness]: 1,
  [Type.colorTemperature]: 3,
  [Type.coolingThresholdTemperature]: 0.25,
  [Type.heatingThresholdTemperature]: 0.25,
  [Type.hue]: 2,
  [Type.rotationSpeed]: 1,
  [Type.saturation]: 2,
  [Type.targetHorizontalTiltAngle]: 2,
  [Type.targetPosition]: POSITION_TOLERANCE,
  [Type.targetTemperature]: 0.25,
  [Type.targetVerticalTiltAngle]: 2,
};

const FLOAT_TOLERANCE = 0.001;
const FULL_CIRCLE_DEGREES = 360;

/** Whether `reportedValue` counts as having reached `targetValue` of `characteristic`. */
export function isValueMatch(
  characteristic: Characteristic,
  reportedValue: CharacteristicValue,
  targetValue: TargetValue,
): boolean {
  if (reportedValue === null) return false;
  const difference = Math.abs(Number(reportedValue) - Number(targetValue));
  const distance =
    characteristic.type === Type.hue
      ? Math.min(difference, FULL_CIRCLE_DEGREES - difference)
      : difference;
  return distance <= (TOLERANCES[characteristic.type] ?? FLOAT_TOLERANCE);
}
