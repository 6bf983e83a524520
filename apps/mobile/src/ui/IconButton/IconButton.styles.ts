import { createStylesHook, opacity, radius, sizes } from '@/theme';

export const useIconButtonStyles = createStylesHook(({ colors }) => ({
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  circle: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: sizes.badge,
    justifyContent: 'center',
    width: sizes.badge,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1 },
  inset: { backgroundColor: colors.surfaceInset },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: opacity.disabled },
}));
