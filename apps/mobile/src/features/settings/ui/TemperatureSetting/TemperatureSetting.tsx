import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { RowGroup } from '@/ui/RowGroup';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { styles } from './TemperatureSetting.styles';

const UNIT_PREFERENCES = ['system', 'celsius', 'fahrenheit'] as const;

export function TemperatureSetting(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { temperatureUnit } = useRecordValue(preferences.record);

  return (
    <RowGroup title={t('settings.temperature.title')} footer={t('settings.temperature.hint')}>
      <View style={styles.options}>
        <SegmentedChips
          label={t('settings.temperature.unit')}
          options={UNIT_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.temperature.${value}`),
          }))}
          value={temperatureUnit}
          onChange={(value) => void preferences.setTemperatureUnit(value)}
        />
      </View>
    </RowGroup>
  );
}
