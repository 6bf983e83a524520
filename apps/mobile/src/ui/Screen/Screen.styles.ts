import { createStylesHook, sizes, spacing } from '@/theme';

/** Aligns an icon button's visible circle, not its touch target, with the content's edge. */
const BUTTON_OUTSET = (sizes.badge - sizes.touchTarget) / 2;

export const useScreenStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  top: { gap: spacing.md, paddingBottom: spacing.md },
  body: { flex: 1 },
  sections: { gap: spacing.lg },
  footer: { backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingTop: spacing.md },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  largeTitle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
  largeTitleText: { flexShrink: 1 },
  narrowTitleText: { fontSize: 24, lineHeight: 30 },
  centeredTitle: { flex: 1, fontSize: 17 },
  side: { minWidth: sizes.touchTarget },
  leading: { marginLeft: BUTTON_OUTSET },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: BUTTON_OUTSET,
  },
}));
