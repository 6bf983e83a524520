import type { SensorKind } from '@/domain/sensor/sensorKinds';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export interface AxisLimits {
  /** The axis covers at least this much, so that sensor noise does not look like a swing. */
  minExtent: number;
  /** The axis is not extended past these bounds, though a reading can exceed them. */
  floor: number;
  ceiling: number;
}

export const COUNT_AXIS_LIMITS: AxisLimits = { minExtent: 4, floor: 0, ceiling: Infinity };

const DEFAULT_AXIS_LIMITS: AxisLimits = { minExtent: 10, floor: 0, ceiling: Infinity };

const AXIS_LIMITS: Partial<Record<SensorKind, AxisLimits>> = {
  temperature: { minExtent: 3, floor: -Infinity, ceiling: Infinity },
  humidity: { minExtent: 10, floor: 0, ceiling: 100 },
  carbonDioxideLevel: { minExtent: 200, floor: 0, ceiling: Infinity },
  voc: { minExtent: 50, floor: 0, ceiling: Infinity },
};

export function getAxisLimits(kind: SensorKind): AxisLimits {
  return AXIS_LIMITS[kind] ?? DEFAULT_AXIS_LIMITS;
}

/** The smallest whole step of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.max(Math.floor(Math.log10(minStep)), 0);
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return multiplier * magnitude;
}

/** Ascending whole-number ticks. The first is at most `min`, and the last is at least `max`. */
export function getValueTicks(min: number, max: number, limits: AxisLimits): number[] {
  const extent = Math.max(max - min, limits.minExtent);
  const centeredStart = (min + max - extent) / 2;
  const limitedStart = Math.max(Math.min(centeredStart, limits.ceiling - extent), limits.floor);
  const start = Math.min(limitedStart, min);
  const end = Math.max(start + extent, max);

  const step = getRoundStep((end - start) / MAX_INTERVAL_COUNT);
  const firstIndex = Math.floor(start / step);
  const tickCount = Math.ceil(end / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}
