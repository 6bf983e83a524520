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

const GREEN_HUE = 135;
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
  // At equal saturation, green and yellow look far brighter than red and blue.
  const greenness = Math.max(0, 1 - Math.abs(hue - GREEN_HUE) / 110);
  const screenSaturation = Math.round(76 - greenness * 46);
  const lightness = Math.round(96 - saturation * (0.38 + greenness * 0.08));
  return `hsl(${Math.round(hue)}, ${screenSaturation}%, ${lightness}%)`;
}
