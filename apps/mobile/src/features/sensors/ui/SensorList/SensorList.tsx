import { useGlobalSearchParams, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { ListScreen } from '@/ui/Screen';

import { getChartHref } from '../../lib/getChartHref';
import { getDefaultSensor, listSensorEntries } from '../../lib/listSensorEntries';
import { SensorsEmptyState } from '../SensorsEmptyState';
import { SensorListItem } from './SensorListItem';

export function SensorList(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const openDetail = useOpenDetail();
  const entries = listSensorEntries(useHomeIndex(), useSelectedHome());
  const { characteristicId } = useGlobalSearchParams<{ characteristicId?: string }>();
  const selectedId =
    usePathname() === '/sensors' ? getDefaultSensor(entries)?.characteristic.id : characteristicId;

  return (
    <ListScreen
      variant="root"
      title={t('sensors.title')}
      data={entries}
      itemGap={0}
      keyExtractor={({ sensor }) => sensor.characteristic.id}
      renderItem={({ item, index }) => (
        <SensorListItem
          entry={item}
          isFirstInList={index === 0}
          isSelected={item.sensor.characteristic.id === selectedId}
          onPress={() => openDetail(getChartHref(item.sensor))}
        />
      )}
      ListEmptyComponent={
        isWide ? (
          <AppText tone="secondary">{t('sensors.empty.listHint')}</AppText>
        ) : (
          <SensorsEmptyState />
        )
      }
    />
  );
}
