import { DAY_MS, HOUR_MS, MINUTE_MS, SAMPLING_INTERVAL_MS } from '@/domain/history/durations';
import type { Reading } from '@/domain/history/types';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind, isBinaryKind, type SensorKind } from '@/domain/sensor/sensorKinds';
import { clampValue } from '@/domain/value/valueRange';

interface DailyCycle {
  amplitude: number;
  peakHour: number;
  min: number;
  max: number;
  decimalCount: number;
}

const DEFAULT_CYCLE: DailyCycle = { amplitude: 3, peakHour: 19, min: 0, max: 999, decimalCount: 0 };

const DAILY_CYCLES: Partial<Record<SensorKind, Partial<DailyCycle>>> = {
  temperature: { amplitude: 1.7, peakHour: 16, min: -30, decimalCount: 2 },
  humidity: { amplitude: 5, peakHour: 6, max: 100, decimalCount: 1 },
  airQuality: { amplitude: 0.8, peakHour: 4, min: 1, max: 5 },
  carbonDioxideLevel: { amplitude: 210, peakHour: 4, min: 410, max: 5_000 },
  voc: { amplitude: 45 },
  light: { amplitude: 220, peakHour: 13 },
};

/** Hours before now in which the app was closed: one gap inside each chart range. */
const GAP_HOURS = [
  [17, 21],
  [88, 102],
  [300, 360],
] as const;

/** A repeatable number from 0 up to 1 for each `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

function getLocalHour(timeMs: number): number {
  const date = new Date(timeMs);
  return date.getHours() + date.getMinutes() / 60;
}

/** The daily cycle, with slow weather-like drift and a faster ripple. */
function getCycleOffset(
  { amplitude, peakHour }: DailyCycle,
  timeMs: number,
  phase: number,
): number {
  const daily = Math.cos(((getLocalHour(timeMs) - peakHour) / 24) * 2 * Math.PI);
  const drift = Math.sin(timeMs / (1.7 * DAY_MS) + phase) + Math.sin(timeMs / (0.6 * DAY_MS)) / 2;
  const ripple = Math.sin(timeMs / (0.55 * HOUR_MS) + phase);
  return amplitude * (daily + 0.45 * drift + 0.1 * ripple);
}

function simulateContinuous(sensor: Sensor, sampleTimes: number[], nowMs: number): Reading[] {
  const cycle = { ...DEFAULT_CYCLE, ...DAILY_CYCLES[sensor.kind] };
  const phase = sensor.characteristic.id.length;
  // The curve ends at the sensor's current value.
  const baseValue = Number(sensor.characteristic.value) - getCycleOffset(cycle, nowMs, phase);
  return sampleTimes.map((timeMs) => {
    const value = clampValue(
      baseValue + getCycleOffset(cycle, timeMs, phase),
      cycle.min,
      cycle.max,
    );
    return { timeMs, value: Number(value.toFixed(cycle.decimalCount)) };
  });
}

/** Events are most likely at breakfast and in the evening. */
function simulateEvents(sampleTimes: number[]): Reading[] {
  return sampleTimes.flatMap((timeMs, sampleIndex) => {
    const hour = getLocalHour(timeMs);
    const activity = Math.exp(-((hour - 8) ** 2) / 2) + Math.exp(-((hour - 19.5) ** 2) / 6);
    const probability = hour > 6.5 ? 0.1 + 0.6 * activity : 0;
    const events = [2, 6, 11]
      .filter((minutes) => getNoise(sampleIndex + minutes / 15) < probability)
      .flatMap((minutes) => [
        { timeMs: timeMs + minutes * MINUTE_MS, value: 1 },
        { timeMs: timeMs + (minutes + 1) * MINUTE_MS, value: 0 },
      ]);
    return [{ timeMs, value: 0 }, ...events];
  });
}

/** Plausible readings for the `dayCount` days before `nowMs`. An alarm is never triggered. */
export function simulateReadings(sensor: Sensor, dayCount: number, nowMs: number): Reading[] {
  const sampleCount = (dayCount * DAY_MS) / SAMPLING_INTERVAL_MS;
  const sampleTimes = Array.from(
    { length: sampleCount },
    (_, index) => (sampleCount - index) * SAMPLING_INTERVAL_MS,
  )
    .filter(
      (ageMs) => !GAP_HOURS.some(([min, max]) => ageMs > min * HOUR_MS && ageMs < max * HOUR_MS),
    )
    .map((ageMs) => nowMs - ageMs);

  const isAlarm = isAlarmKind(sensor.kind) || sensor.kind === 'carbonDioxide';
  if (isAlarm) return sampleTimes.map((timeMs) => ({ timeMs, value: 0 }));
  return isBinaryKind(sensor.kind)
    ? simulateEvents(sampleTimes)
    : simulateContinuous(sensor, sampleTimes, nowMs);
}
