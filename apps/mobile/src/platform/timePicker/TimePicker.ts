import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** "HH:mm", 24-hour. */
  time: string;
  accessibilityLabel: string;
  accentColor: string;
  onChange: (time: string) => void;
}

export type TimePicker = ComponentType<TimePickerProps>;
