import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { TabBarHeightContext } from './TabBarHeightContext';

const MAX_READING_WIDTH = 720;
const MAX_FULL_WIDTH = 1200;

interface ColumnStyle extends ViewStyle {
  paddingRight: number;
}

/** Returns the centered, padded column that a screen's header, content and footer share. */
export function useScreenColumnStyle(isFullWidth = false): ColumnStyle {
  const insets = useSafeAreaInsets();

  return {
    alignSelf: 'center',
    maxWidth: isFullWidth ? MAX_FULL_WIDTH : MAX_READING_WIDTH,
    paddingLeft: spacing.xl + insets.left,
    paddingRight: spacing.xl + insets.right,
    width: '100%',
  };
}

/** Returns the bottom safe area that the tab bar does not already cover. */
export function useScreenBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarHeightContext) > 0 ? 0 : insets.bottom;
}

/** Returns the `contentContainerStyle` of a scroll view inside a `ScreenFrame`. */
export function useScreenContentStyle(isFullWidth = false): ColumnStyle {
  const columnStyle = useScreenColumnStyle(isFullWidth);
  const bottomInset = useScreenBottomInset();

  return {
    ...columnStyle,
    flexGrow: 1,
    paddingBottom: bottomInset + spacing.xl,
    paddingTop: spacing.xs,
  };
}
