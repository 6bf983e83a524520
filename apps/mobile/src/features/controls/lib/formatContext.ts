import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  resolveTemperatureUnit,
  type TemperatureUnit,
} from '@/domain/temperature/temperatureUnits';
import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';

export interface FormatContext {
  t: TFunction;
  temperatureUnit: TemperatureUnit;
}

export function useTemperatureUnit(): TemperatureUnit {
  const preferences = useRecordValue(useStores().preferences.record);
  const [locale] = useLocales();
  return resolveTemperatureUnit(preferences.temperatureUnit, locale.temperatureUnit ?? 'celsius');
}

export function useFormatContext(): FormatContext {
  const { t } = useTranslation();
  return { t, temperatureUnit: useTemperatureUnit() };
}
