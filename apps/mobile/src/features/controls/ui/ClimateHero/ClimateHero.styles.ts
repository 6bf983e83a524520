import { StyleSheet } from 'react-native';

import { createStylesHook, opacity, radius, sizes, spacing } from '@/theme';

import { DIAL_SIZE, DIAL_TRACK_WIDTH } from '../../lib/dialGeometry';

const THUMB_SIZE = DIAL_TRACK_WIDTH - spacing.xs;

export const useClimateHeroStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xxl },
  // The open bottom of the ring leaves room for what follows.
  dial: { alignSelf: 'center', height: DIAL_SIZE, marginBottom: -spacing.xxl, width: DIAL_SIZE },
  readout: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 30,
  },
  rangeText: { fontSize: 27, lineHeight: 54 },
  thumbTarget: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    position: 'absolute',
    width: sizes.touchTarget,
  },
  thumb: {
    backgroundColor: colors.thumb,
    borderRadius: radius.pill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  disabled: { opacity: opacity.disabled },
  // One height in every mode, so that the mode buttons below stay under the finger.
  footer: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  hint: { alignSelf: 'flex-end', flexShrink: 1 },
  steppers: { gap: spacing.xs, paddingVertical: spacing.sm },
}));
