import { createStylesHook, radius, sizes, typography } from '@/theme';

export const useFakeTimePickerStyles = createStylesHook(({ colors }) => ({
  input: {
    ...typography.heading,
    alignSelf: 'center',
    width: 96,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
    color: colors.textPrimary,
    textAlign: 'center',
  },
}));
