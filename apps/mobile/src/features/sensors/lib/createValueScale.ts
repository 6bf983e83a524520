import type { LineStatistics } from '@/domain/history/lineHistory';
import { getAxisLimits, getValueTicks } from '@/domain/history/valueAxis';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import { convertFromCelsius } from '@/domain/temperature/temperatureUnits';
import { formatSensorValue, type FormatContext } from '@/features/controls';

import { splitUnit } from './splitUnit';

const AIR_QUALITY_TICKS = [1, 2, 3, 4, 5];

export interface ValueScale {
  /** Converts a stored value to the chart's y coordinate. */
  toY: (value: number) => number;
  /** Ascending y coordinates. */
  ticks: number[];
  formatTick: (y: number) => string;
}

/** A rating of 1 is the best, and is drawn at the top. */
function invertRating(rating: number): number {
  return AIR_QUALITY_TICKS.length + 1 - rating;
}

export function createValueScale(
  kind: SensorKind,
  { min, max }: LineStatistics,
  context: FormatContext,
): ValueScale {
  if (kind === 'airQuality') {
    return {
      toY: invertRating,
      ticks: AIR_QUALITY_TICKS,
      formatTick: (y) => formatSensorValue(kind, invertRating(y), context),
    };
  }
  if (kind === 'temperature') {
    const toY = (celsius: number): number => convertFromCelsius(celsius, context.temperatureUnit);
    const ticks = getValueTicks(toY(min), toY(max), getAxisLimits(kind));
    return { toY, ticks, formatTick: (y) => `${y}°` };
  }
  const ticks = getValueTicks(min, max, getAxisLimits(kind));
  return {
    toY: (value) => value,
    ticks,
    // A long unit on every tick would narrow the plot, so it goes on a second line of the top one.
    formatTick(y) {
      const { value, unit } = splitUnit(formatSensorValue(kind, y, context));
      return unit && y === ticks.at(-1) ? `${value}\n${unit}` : value;
    },
  };
}
