import { createStylesHook, getCardSurfaceStyle, opacity, radius, sizes, spacing } from '@/theme';

const PADDING = 14;
const PROGRESS_HEIGHT = 3;

export const useSceneTileStyles = createStylesHook(({ colors }) => ({
  tile: {
    ...getCardSurfaceStyle(colors),
    flex: 1,
    overflow: 'hidden',
  },
  activeTile: { backgroundColor: colors.accent.tint, borderColor: colors.accent.border },
  selectedTile: { borderColor: colors.accent.solid },
  pressedTile: { opacity: opacity.pressed },
  top: { alignItems: 'center', flexDirection: 'row', paddingTop: spacing.xxs },
  badgeTarget: { flex: 1, paddingLeft: PADDING, paddingTop: spacing.md, paddingBottom: spacing.sm },
  spinner: {
    backgroundColor: colors.accent.tint,
    borderRadius: radius.pill,
    height: sizes.badge,
    width: sizes.badge,
  },
  textTarget: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.md,
    paddingHorizontal: PADDING,
  },
  progress: {
    backgroundColor: colors.accent.solid,
    bottom: 0,
    height: PROGRESS_HEIGHT,
    left: 0,
    position: 'absolute',
  },
}));
