import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/platform/timePicker/TimePicker';

import { useFakeTimePickerStyles } from './FakeTimePicker.styles';

const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)$/;

/** A text field that reports each valid "HH:mm" and discards other text on blur. */
export function FakeTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  const styles = useFakeTimePickerStyles();
  const [draft, setDraft] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setDraft(text);
    if (TIME_PATTERN.test(text)) onChange(text.padStart(5, '0'));
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={draft ?? time}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
      keyboardType="numbers-and-punctuation"
      maxLength={5}
      selectTextOnFocus
      style={styles.input}
    />
  );
}
