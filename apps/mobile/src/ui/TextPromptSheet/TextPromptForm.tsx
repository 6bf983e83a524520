import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { durationsMs } from '@/theme';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';

import { styles } from './TextPromptSheet.styles';

export interface TextPromptFormProps {
  label: string;
  initialValue?: string;
  submitLabel?: string;
  maxLength?: number;
  /** Receives the trimmed text. Returns an error message to show, or null to close the sheet. */
  onSubmit: (text: string) => Promise<string | null> | string | null;
  onClose: () => void;
}

export function TextPromptForm({
  label,
  initialValue = '',
  submitLabel,
  maxLength,
  onSubmit,
  onClose,
}: TextPromptFormProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  // `autoFocus` would focus the field while the sheet is still off screen.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), 2 * durationsMs.normal);
    return () => clearTimeout(timer);
  }, []);

  async function submitText(): Promise<void> {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    const errorMessage = await onSubmit(text.trim());
    setIsSubmitting(false);
    setError(errorMessage);
    if (errorMessage === null) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={label}
        value={text}
        error={error}
        maxLength={maxLength}
        autoCapitalize="sentences"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => void submitText()}
      />
      <View style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
          style={styles.action}
        />
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={isSubmitting}
          onPress={() => void submitText()}
          style={styles.action}
        />
      </View>
    </>
  );
}
