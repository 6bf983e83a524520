import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/theme';

import { useScreenStyles } from './Screen.styles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScreenContentStyle } from './useScreenContentStyle';

/** Keeps the focused field's error line above the keyboard. */
const FIELD_CLEARANCE = 56;
const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

export function FormScreen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const styles = useScreenStyles();
  const contentStyle = useScreenContentStyle(frameProps.isFullWidth);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE + (frameProps.footer ? FOOTER_HEIGHT : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.sections]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
