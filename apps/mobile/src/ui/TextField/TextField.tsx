import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnounce } from '@/hooks/useAnnounce';
import { MAX_BODY_FONT_SCALE, useAppTheme } from '@/theme';
import { AppText } from '@/ui/AppText';

import { useTextFieldStyles } from './TextField.styles';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useTextFieldStyles();
  const { colors, scheme } = useAppTheme();
  const announce = useAnnounce();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;

  useEffect(() => {
    if (error) {
      announce(error);
    }
  }, [error, announce]);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent.solid}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.editable === false && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
