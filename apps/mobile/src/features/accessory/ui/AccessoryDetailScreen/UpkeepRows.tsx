import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getBatteryStatus,
  getFilterStatus,
  type BatteryStatus,
} from '@/domain/accessory/accessoryStatus';
import type { Accessory } from '@/domain/home/types';
import { formatPercent } from '@/features/controls';
import { useLiveValues } from '@/store/hooks';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const HIGH_BATTERY_PERCENT = 60;

function getBatteryIcon({ level, isLow, isCharging }: BatteryStatus): IconName {
  if (isCharging) return 'battery-charging';
  if (isLow) return 'battery-low';
  return level !== null && level < HIGH_BATTERY_PERCENT ? 'battery-medium' : 'battery-high';
}

export function UpkeepRows({ accessory }: { accessory: Accessory }): ReactElement | null {
  const { t } = useTranslation();
  const battery = useLiveValues((values) => getBatteryStatus(accessory, values));
  const filter = useLiveValues((values) => getFilterStatus(accessory, values));
  if (!battery && !filter) return null;

  /** An accessory can report a level, a warning flag, both or neither. */
  function formatStatus(level: number | null, flagTexts: (string | false)[]): string {
    const parts = [...flagTexts, level !== null && formatPercent(level)];
    return parts.filter(Boolean).join(' · ') || t('accessory.noWarning');
  }

  return (
    <RowGroup>
      {battery && (
        <ListRow
          title={t('accessory.battery.title')}
          value={formatStatus(battery.level, [
            battery.isLow && t('accessory.battery.low'),
            battery.isCharging && t('accessory.battery.charging'),
          ])}
          icon={getBatteryIcon(battery)}
          iconTone={battery.isLow ? 'danger' : 'neutral'}
        />
      )}
      {filter && (
        <ListRow
          title={t('accessory.filter.title')}
          value={formatStatus(filter.level, [
            filter.needsChange && t('accessory.filter.needsChange'),
          ])}
          icon="air-filter"
          iconTone={filter.needsChange ? 'danger' : 'neutral'}
        />
      )}
    </RowGroup>
  );
}
