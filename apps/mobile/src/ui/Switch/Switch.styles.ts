import { createStylesHook, opacity, radius, sizes, spacing } from '@/theme';

const THUMB_SIZE = 28;
export const THUMB_TRAVEL = 20;

export const useSwitchStyles = createStylesHook(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    backgroundColor: colors.outline,
    borderRadius: radius.pill,
    padding: spacing.xxs,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
  },
  activeTrack: { backgroundColor: colors.accent.solid },
  thumb: {
    backgroundColor: colors.thumb,
    borderRadius: radius.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  disabled: { opacity: opacity.disabled },
}));
