import { useIsFocused } from 'expo-router';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';
import { useReserveBottomEdge } from '@/ui/Toast';

import { useScreenStyles } from './Screen.styles';
import { TabBarHeightContext } from './TabBarHeightContext';
import { useScreenBottomInset, useScreenColumnStyle } from './useScreenContentStyle';

interface ScreenFooterProps {
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ScreenFooter({ isFullWidth, children }: ScreenFooterProps): ReactElement {
  const styles = useScreenStyles();
  const columnStyle = useScreenColumnStyle(isFullWidth);
  const bottomInset = useScreenBottomInset();
  const tabBarHeight = useContext(TabBarHeightContext);
  useReserveBottomEdge(useIsFocused());

  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }} style={styles.footer}>
      <View
        style={[columnStyle, styles.footerContent, { paddingBottom: bottomInset + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
