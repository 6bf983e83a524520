/** In points. */
export const WINDOW_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 393, height: 852 },
  tablet: { width: 1194, height: 834 },
  'tablet-portrait': { width: 744, height: 1133 },
} as const;

export type WindowName = keyof typeof WINDOW_SIZES;
