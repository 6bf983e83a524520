import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;
/** The narrowest tablet in portrait is 744 pt wide. */
const WIDE_MIN_WIDTH = 740;
/** Excludes a phone in landscape. */
const WIDE_MIN_HEIGHT = 480;
const EXPANDED_MIN_WIDTH = 1024;
/** The accessibility text sizes start above this scale. */
const LARGE_TEXT_MIN_SCALE = 1.5;

interface WindowLayout {
  /** The smallest phones, display zoom, and a tablet's Slide Over. */
  isNarrow: boolean;
  /** The window has a sidebar, and shows a list beside its detail. */
  isWide: boolean;
  /** The sidebar has its full width instead of being an icon rail. */
  isExpanded: boolean;
  isLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;

  return {
    isNarrow: width < REGULAR_MIN_WIDTH,
    isWide,
    isExpanded: isWide && width >= EXPANDED_MIN_WIDTH,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
