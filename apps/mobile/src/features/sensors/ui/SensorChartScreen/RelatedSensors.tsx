import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sensor } from '@/domain/sensor/resolveSensors';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useHomeIndex } from '@/store/hooks';
import { RowGroup } from '@/ui/RowGroup';

import { formatAge } from '../../lib/formatTimes';
import { getChartHref } from '../../lib/getChartHref';
import { useSensorHistory } from '../../lib/useSensorHistory';
import { SensorRow } from '../SensorRow';

/** Motion is nearly always clear, so its row says when it was last detected. */
function MotionRow({ sensor, onPress }: { sensor: Sensor; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: history } = useSensorHistory(sensor, 'day');
  const ageText =
    history?.type === 'events' && history.lastEventMs !== null
      ? formatAge(history.span.endMs - history.lastEventMs, t)
      : undefined;

  return <SensorRow sensor={sensor} inactiveText={ageText} onPress={onPress} />;
}

/** The other sensors of the accessory that `sensor` belongs to. */
export function RelatedSensors({ sensor }: { sensor: Sensor }): ReactElement | null {
  const openDetail = useOpenDetail();
  const otherSensors = (useHomeIndex().sensorsByAccessoryId.get(sensor.accessoryId) ?? []).filter(
    (other) => other !== sensor,
  );
  if (otherSensors.length === 0) return null;

  return (
    <RowGroup>
      {otherSensors.map((other) => {
        const Row = other.kind === 'motion' ? MotionRow : SensorRow;
        return (
          <Row
            key={other.characteristic.id}
            sensor={other}
            onPress={() => openDetail(getChartHref(other))}
          />
        );
      })}
    </RowGroup>
  );
}
