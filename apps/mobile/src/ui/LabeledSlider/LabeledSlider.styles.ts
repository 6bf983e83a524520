import { StyleSheet } from 'react-native';

import { createStylesHook, opacity, sizes, spacing } from '@/theme';

const TRACK_RADIUS = sizes.sliderTrack / 2;

export const useLabeledSliderStyles = createStylesHook(({ colors }) => ({
  // The touch target extends below the track; this keeps the visible gaps even.
  root: { marginBottom: -spacing.xs },
  labels: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  // Stacked, so that a change of the value's width cannot move the track during a drag.
  largeTextLabels: { alignItems: 'flex-start', flexDirection: 'column', gap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  track: {
    backgroundColor: colors.surfaceInset,
    borderRadius: TRACK_RADIUS,
    flexDirection: 'row',
    height: sizes.sliderTrack,
    overflow: 'hidden',
  },
  thumbSlot: {
    borderBottomRightRadius: TRACK_RADIUS,
    borderTopRightRadius: TRACK_RADIUS,
    // Overlaps the fill, so that rounding leaves no seam between the two.
    marginLeft: -1,
    padding: spacing.xxs,
    paddingLeft: spacing.xxs + 1,
    width: sizes.sliderTrack + 1,
  },
  thumb: {
    backgroundColor: colors.thumb,
    borderRadius: TRACK_RADIUS,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    flex: 1,
  },
  inputLayer: StyleSheet.absoluteFill,
  input: { height: sizes.touchTarget },
}));
