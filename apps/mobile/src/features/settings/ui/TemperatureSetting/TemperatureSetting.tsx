import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SegmentedChips } from '@/ui/SegmentedChips';

const UNIT_PREFERENCES = ['system', 'celsius', 'fahrenheit'] as const;

export function TemperatureSetting(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { temperatureUnit } = useRecordValue(preferences.record);

  return (
    <Card>
      <AppText variant="label">{t('settings.temperature.title')}</AppText>
      <SegmentedChips
        label={t('settings.temperature.title')}
        options={UNIT_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.temperature.${value}`),
        }))}
        value={temperatureUnit}
        onChange={(value) => void preferences.setTemperatureUnit(value)}
      />
      <AppText variant="caption" tone="secondary">
        {t('settings.temperature.hint')}
      </AppText>
    </Card>
  );
}
