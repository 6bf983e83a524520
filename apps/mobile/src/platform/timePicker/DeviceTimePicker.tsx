import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';

import { parseTime } from '@/domain/automation/schedule';

import type { TimePickerProps } from './TimePicker';

const REFERENCE_DATE = { year: 2001, month: 0, day: 15 };

/**
 * The system's time picker, which follows the phone's 12-hour or 24-hour setting. It works in UTC,
 * which has every time of day, so that UIKit and Hermes need not agree on a past date's offset.
 */
export function DeviceTimePicker({
  time,
  accessibilityLabel,
  accentColor,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      timeZoneName="UTC"
      accentColor={accentColor}
      value={moment.utc({ ...REFERENCE_DATE, ...parseTime(time) }).toDate()}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(moment.utc(date).format('HH:mm'))}
    />
  );
}
