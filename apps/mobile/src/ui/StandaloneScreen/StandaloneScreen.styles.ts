import { createStylesHook, spacing } from '@/theme';

export const useStandaloneScreenStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  column: { alignSelf: 'center', maxWidth: 460, paddingHorizontal: spacing.xl, width: '100%' },
  content: { flexGrow: 1, gap: spacing.xl, justifyContent: 'center', paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
