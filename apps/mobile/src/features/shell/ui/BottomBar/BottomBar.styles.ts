import { createStylesHook } from '@/theme';

export const useBottomBarStyles = createStylesHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
}));
