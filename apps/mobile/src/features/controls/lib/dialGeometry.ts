import { clampValue } from '@/domain/value/valueRange';

export const DIAL_SIZE = 244;
export const DIAL_TRACK_WIDTH = 24;

const CENTER = DIAL_SIZE / 2;
const RADIUS = (DIAL_SIZE - DIAL_TRACK_WIDTH) / 2;
/** The track is symmetric about the top of the dial, and open at the bottom. */
const SWEEP_RADIANS = 1.5 * Math.PI;

interface Point {
  x: number;
  y: number;
}

export interface DialRange {
  min: number;
  max: number;
}

/** The position of `value` along the track, from 0 to 1. */
export function getDialFraction(value: number, { min, max }: DialRange): number {
  return max > min ? clampValue((value - min) / (max - min), 0, 1) : 0.5;
}

export function getDialPoint(fraction: number): Point {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

/** The value of the point on the track that is nearest to `point`. */
export function getDialValue({ x, y }: Point, { min, max }: DialRange): number {
  const fraction = Math.atan2(x - CENTER, CENTER - y) / SWEEP_RADIANS + 0.5;
  return min + clampValue(fraction, 0, 1) * (max - min);
}

export function getDialArcPath(startFraction: number, endFraction: number): string {
  const start = getDialPoint(startFraction);
  const end = getDialPoint(endFraction);
  const largeArcFlag = (endFraction - startFraction) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
