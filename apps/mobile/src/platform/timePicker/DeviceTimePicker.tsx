import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';

import { parseTime } from '@/domain/automation/schedule';

import type { TimePickerProps } from './TimePicker';

/** A fixed date with no daylight saving change, so that every time of day can be picked. */
const REFERENCE_DATE = { year: 2001, month: 0, day: 15 };

/** The system's time picker, which follows the phone's 12-hour or 24-hour setting. */
export function DeviceTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={moment({ ...REFERENCE_DATE, ...parseTime(time) }).toDate()}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(moment(date).format('HH:mm'))}
    />
  );
}
