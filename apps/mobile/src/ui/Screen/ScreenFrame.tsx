import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';

import { useScreenStyles } from './Screen.styles';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScreenColumnStyle } from './useScreenContentStyle';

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
  const paddingTop = Math.max(insets.top, spacing.md) + (isWide ? spacing.md : 0);

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <View style={[columnStyle, styles.top]}>
        <ScreenHeader {...headerProps} />
        {toolbar}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter isFullWidth={isFullWidth}>{footer}</ScreenFooter> : null}
    </View>
  );
}
