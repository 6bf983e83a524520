import { createStylesHook, getCardSurfaceStyle, radius, sizes, spacing } from '@/theme';

const PADDING = 14;
const DOT_SIZE = 7;

export const useControlTileStyles = createStylesHook(({ colors }) => ({
  tile: {
    ...getCardSurfaceStyle(colors),
    flex: 1,
    paddingBottom: sizes.touchTarget,
  },
  // The frame of the main target ends above the "more" target, and its content overflows that frame.
  main: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginBottom: -sizes.touchTarget,
    padding: PADDING,
  },
  top: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  state: { flex: 1 },
  subtitleRow: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingRight: spacing.xl },
  subtitle: { flexShrink: 1 },
  dot: {
    backgroundColor: colors.success.solid,
    borderRadius: radius.pill,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
  unreachableDot: { backgroundColor: colors.outline },
  more: {
    alignItems: 'flex-end',
    bottom: 0,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: PADDING,
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
  },
}));
