// This file has no imports, because config plugins and Node scripts read it.

/**
 * `accent` also marks heating; `lighting` marks lights, switches and outlets; `success` marks
 * security; `cool` marks blinds, air, water and cooling.
 */
export type Tone = 'accent' | 'lighting' | 'success' | 'cool' | 'danger' | 'neutral';

interface ToneColors {
  solid: string;
  tint: string;
  /** The border of a surface filled with `tint`. */
  border: string;
  onSolid: string;
  onTint: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  surfaceInset: string;
  divider: string;
  outline: string;
  textPrimary: string;
  textSecondary: string;
  textOnSolid: string;
  warningText: string;
  scrim: string;
  /** The thumb of a slider, dial or switch. */
  thumb: string;
}

export type ColorScheme = 'light' | 'dark';

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    background: '#F7F3EE',
    surface: '#FFFFFF',
    surfaceInset: '#F1EBE3',
    divider: '#E5DFD8',
    outline: '#8F867D',
    textPrimary: '#2C2825',
    textSecondary: '#665F59',
    textOnSolid: '#FFFFFF',
    warningText: '#80600F',
    scrim: 'rgba(30, 28, 26, 0.45)',
    thumb: '#FFFFFF',
    accent: {
      solid: '#A54E2C',
      tint: '#F7E4DA',
      border: '#CA9179',
      onSolid: '#FFFFFF',
      onTint: '#A54E2C',
    },
    lighting: {
      solid: '#EBAE3F',
      tint: '#FCEFD0',
      border: '#F3CB80',
      onSolid: '#2C2825',
      onTint: '#80600F',
    },
    success: {
      solid: '#4A7150',
      tint: '#E1ECE1',
      border: '#8EA891',
      onSolid: '#FFFFFF',
      onTint: '#4A7150',
    },
    cool: {
      solid: '#3F6883',
      tint: '#DFEAF1',
      border: '#87A3B5',
      onSolid: '#FFFFFF',
      onTint: '#3F6883',
    },
    danger: {
      solid: '#A8403C',
      tint: '#F8E1DF',
      border: '#CC8885',
      onSolid: '#FFFFFF',
      onTint: '#A8403C',
    },
    neutral: {
      solid: '#665F59',
      tint: '#F1EBE3',
      border: '#E5DFD8',
      onSolid: '#FFFFFF',
      onTint: '#665F59',
    },
  },
  dark: {
    background: '#1E1C1A',
    surface: '#2A2724',
    surfaceInset: '#35312D',
    divider: '#3D3834',
    outline: '#857D75',
    textPrimary: '#F0EBE6',
    textSecondary: '#B5AFA8',
    textOnSolid: '#1E1C1A',
    warningText: '#E0BE6A',
    scrim: 'rgba(0, 0, 0, 0.6)',
    thumb: '#FFFFFF',
    accent: {
      solid: '#E09B7F',
      tint: '#46332B',
      border: '#9B6C59',
      onSolid: '#1E1C1A',
      onTint: '#E09B7F',
    },
    lighting: {
      solid: '#F0BC5C',
      tint: '#463A21',
      border: '#A38241',
      onSolid: '#2C2825',
      onTint: '#F0BC5C',
    },
    success: {
      solid: '#8FB393',
      tint: '#2C3A2E',
      border: '#627D66',
      onSolid: '#1E1C1A',
      onTint: '#8FB393',
    },
    cool: {
      solid: '#8DB4CE',
      tint: '#28373F',
      border: '#607C8E',
      onSolid: '#1E1C1A',
      onTint: '#8DB4CE',
    },
    danger: {
      solid: '#E8948E',
      tint: '#452B2A',
      border: '#9F6561',
      onSolid: '#1E1C1A',
      onTint: '#E8948E',
    },
    neutral: {
      solid: '#B5AFA8',
      tint: '#35312D',
      border: '#3D3834',
      onSolid: '#1E1C1A',
      onTint: '#B5AFA8',
    },
  },
};

/** Warm to cool. */
export const colorTemperatureGradient = ['#F3A64B', '#FCE5C3', '#CFE2F5'] as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  badge: 40,
  sliderTrack: 32,
  tabBar: 56,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { fast: 150, normal: 200, slow: 250 } as const;

export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  icons: 'PorchlightIcons',
} as const;

/** At a larger scale, body text would outgrow a heading and break words on a phone. */
export const MAX_BODY_FONT_SCALE = 2.4;

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 48, lineHeight: 54, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;
