import { useCalendars, Weekday } from 'expo-localization';

import { getWeekOrder } from '@/domain/automation/schedule';

import type { ClockFormat } from './formatSchedule';

const ISO_SUNDAY = 7;

export function useClockFormat(): ClockFormat {
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  // The platform counts from Sunday = 1, and ISO from Monday = 1.
  const firstDay = (firstWeekday ?? Weekday.MONDAY) - 1 || ISO_SUNDAY;
  return { is24Hour: uses24hourClock ?? true, weekOrder: getWeekOrder(firstDay) };
}
