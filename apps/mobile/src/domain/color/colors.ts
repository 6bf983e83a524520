export interface LightColor {
  /** Degrees, from 0 to 360. */
  hue: number;
  /** Percent. */
  saturation: number;
}

export type ColorName =
  'white' | 'red' | 'orange' | 'yellow' | 'green' | 'teal' | 'blue' | 'purple' | 'pink';

export const COLOR_PRESETS: LightColor[] = [
  { hue: 30, saturation: 85 },
  { hue: 5, saturation: 85 },
  { hue: 330, saturation: 60 },
  { hue: 270, saturation: 65 },
  { hue: 215, saturation: 75 },
  { hue: 135, saturation: 65 },
];

const MAX_WHITE_SATURATION = 8;

/** Each name applies below its hue. Red also covers the hues above the last entry. */
const HUE_LIMITS: [number, ColorName][] = [
  [15, 'red'],
  [45, 'orange'],
  [70, 'yellow'],
  [160, 'green'],
  [195, 'teal'],
  [255, 'blue'],
  [295, 'purple'],
  [345, 'pink'],
];

export function getColorName({ hue, saturation }: LightColor): ColorName {
  if (saturation <= MAX_WHITE_SATURATION) return 'white';
  return HUE_LIMITS.find(([limit]) => hue < limit)?.[1] ?? 'red';
}

/** A muted screen color that stands for the light's color. */
export function getDisplayColor({ hue, saturation }: LightColor): string {
  const lightness = Math.round(96 - saturation * 0.38);
  return `hsl(${Math.round(hue)}, 66%, ${lightness}%)`;
}
