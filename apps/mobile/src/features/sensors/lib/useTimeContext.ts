import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import type { TimeContext } from './formatTimes';

export function useTimeContext(): TimeContext {
  const { t } = useTranslation();
  const [{ uses24hourClock }] = useCalendars();
  return { t, is24Hour: uses24hourClock ?? true };
}
