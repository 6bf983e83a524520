import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import type { Characteristic } from '@/domain/home/types';

export interface ValueRange {
  min: number;
  max: number;
  /** `null` when any value in the range is accepted. */
  step: number | null;
}

const PERCENT: ValueRange = { min: 0, max: 100, step: 1 };
const TILT: ValueRange = { min: -90, max: 90, step: 1 };
const UNBOUNDED: ValueRange = { min: -Infinity, max: Infinity, step: null };

/** The HAP defaults, used for each field that an accessory does not declare. */
const STANDARD_RANGES: Record<string, ValueRange> = {
  [Type.brightness]: PERCENT,
  [Type.colorTemperature]: { min: 140, max: 500, step: 1 },
  [Type.coolingThresholdTemperature]: { min: 10, max: 35, step: 0.1 },
  [Type.dehumidifierThreshold]: PERCENT,
  [Type.heatingThresholdTemperature]: { min: 0, max: 25, step: 0.1 },
  [Type.hue]: { min: 0, max: 360, step: 1 },
  [Type.humidifierThreshold]: PERCENT,
  [Type.rotationSpeed]: PERCENT,
  [Type.saturation]: PERCENT,
  [Type.setDuration]: { min: 0, max: 3600, step: 1 },
  [Type.targetHorizontalTiltAngle]: TILT,
  [Type.targetPosition]: PERCENT,
  [Type.targetRelativeHumidity]: PERCENT,
  [Type.targetTemperature]: { min: 10, max: 38, step: 0.1 },
  [Type.targetVerticalTiltAngle]: TILT,
};

const STANDARD_ENUM_VALUES: Record<string, number[]> = {
  [Type.active]: [0, 1],
  [Type.lockPhysicalControls]: [0, 1],
  [Type.lockTargetState]: [0, 1],
  [Type.rotationDirection]: [0, 1],
  [Type.securitySystemTargetState]: [0, 1, 2, 3],
  [Type.swingMode]: [0, 1],
  [Type.targetAirPurifierState]: [0, 1],
  [Type.targetDoorState]: [0, 1],
  [Type.targetFanState]: [0, 1],
  [Type.targetHeaterCoolerState]: [0, 1, 2],
  [Type.targetHeatingCoolingState]: [0, 1, 2, 3],
  [Type.targetHumidifierState]: [0, 1, 2],
};

function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}

/** The range of a continuous characteristic. It is finite for each one that a control writes. */
export function getValueRange({ type, min, max, step }: Characteristic): ValueRange {
  const standard = STANDARD_RANGES[type] ?? UNBOUNDED;
  const range = {
    min: isFiniteNumber(min) ? min : standard.min,
    max: isFiniteNumber(max) ? max : standard.max,
    step: isFiniteNumber(step) && step > 0 ? step : standard.step,
  };
  return range.min <= range.max ? range : standard;
}

/** The values that an enumerated characteristic accepts, or null for any other characteristic. */
export function getEnumValues(characteristic: Characteristic): number[] | null {
  if (characteristic.type in STANDARD_RANGES) return null;
  if (characteristic.validValues?.length) return characteristic.validValues;
  const { min, max } = getValueRange(characteristic);
  const standardValues = STANDARD_ENUM_VALUES[characteristic.type];
  return standardValues?.filter((value) => value >= min && value <= max) ?? null;
}

export function findNearestValue(candidates: number[], value: number): number | undefined {
  const distances = candidates.map((candidate) => Math.abs(candidate - value));
  return candidates[distances.indexOf(Math.min(...distances))];
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
