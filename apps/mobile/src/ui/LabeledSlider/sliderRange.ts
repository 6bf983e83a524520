export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** The number of screen reader adjustments that cross the whole range. */
const ADJUSTMENT_COUNT = 10;

/** Returns the position of `value` on the track, from 0 to 1. */
export function getTrackFraction(value: number, { min, max }: SliderRange): number {
  return max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) : 0;
}

/** Moves `value` by a whole number of steps, about a tenth of the range. */
export function getAdjustedValue(
  value: number,
  direction: 1 | -1,
  { min, max, step }: SliderRange,
): number {
  const stepCount = Math.max(1, Math.round((max - min) / ADJUSTMENT_COUNT / step));
  return Math.min(max, Math.max(min, value + direction * stepCount * step));
}
