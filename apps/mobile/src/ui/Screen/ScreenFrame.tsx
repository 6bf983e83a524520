import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';

import { useScreenStyles } from './Screen.styles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TabBarHeightContext } from './TabBarHeightContext';
import { useScreenBottomInset, useScreenColumnStyle } from './useScreenContentStyle';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Pinned below the header. */
  toolbar?: ReactNode;
  /** Pinned to the bottom edge, or to the top of the keyboard. */
  footer?: ReactNode;
  /** Lets the content grow beyond a reading width, for grids. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

export function ScreenFrame({
  toolbar,
  footer,
  isFullWidth,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const columnStyle = useScreenColumnStyle(isFullWidth);
  const bottomInset = useScreenBottomInset();
  const tabBarHeight = useContext(TabBarHeightContext);
  const paddingTop = Math.max(insets.top, spacing.md) + (isWide ? spacing.md : 0);

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <View style={[columnStyle, styles.top]}>
        <ScreenHeader {...headerProps} />
        {toolbar}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }} style={styles.footer}>
          <View
            style={[columnStyle, styles.footerContent, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
