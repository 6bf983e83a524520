import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSettingCharacteristics,
  getSharedKelvinRange,
  KELVIN_STEP,
} from '@/domain/summary/lights';
import { formatKelvin, formatPercent } from '@/features/controls';
import { colorTemperatureGradient } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { useBulkLightWrites } from '../../lib/useBulkLightWrites';
import { useRoomContents } from '../../lib/useRoomContents';
import { BulkWriteReport } from '../BulkWriteReport';
import { RoomStatus, STATUS_SENSOR_KINDS } from './RoomStatus';
import { SharedLightSlider } from './SharedLightSlider';

/** The state of the room, and the controls that apply to all of its lights. */
export function RoomOverview({ roomId }: { roomId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { lights, sensors } = useRoomContents(roomId);
  const bulkWrites = useBulkLightWrites();
  const kelvinRange = getSharedKelvinRange(lights);

  if (lights.length === 0 && !sensors.some(({ kind }) => STATUS_SENSOR_KINDS.includes(kind)))
    return null;

  return (
    <>
      <Card>
        <RoomStatus roomId={roomId} />
        {getSettingCharacteristics(lights, 'brightness').length > 0 && (
          <SharedLightSlider
            lights={lights}
            setting="brightness"
            sendWrites={bulkWrites.sendWrites}
            min={0}
            max={100}
            formatValue={formatPercent}
          />
        )}
        {kelvinRange && (
          <SharedLightSlider
            lights={lights}
            setting="colorTemperature"
            sendWrites={bulkWrites.sendWrites}
            {...kelvinRange}
            step={KELVIN_STEP}
            formatValue={formatKelvin}
            gradient={colorTemperatureGradient}
          />
        )}
        {lights.length > 0 && (
          <Button
            icon="lightbulb-group-off-outline"
            label={t('rooms.bulk.allLightsOff')}
            onPress={() => void bulkWrites.turnLightsOff(lights)}
          />
        )}
      </Card>
      <BulkWriteReport bulkWrites={bulkWrites} />
    </>
  );
}
