import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useScreenStyles } from './Screen.styles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScreenContentStyle } from './useScreenContentStyle';

export function ScrollScreen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const styles = useScreenStyles();
  const contentStyle = useScreenContentStyle(frameProps.isFullWidth);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.sections]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
