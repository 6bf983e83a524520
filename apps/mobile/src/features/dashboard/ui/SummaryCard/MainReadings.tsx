import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/domain/home/types';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import {
  filterSensorsByKind,
  findFirstReading,
  getSensors,
  isInLivingSpace,
} from '@/domain/summary/readings';
import { formatSensorValue, useFormatContext } from '@/features/controls';
import { useHomeIndex, useLiveValues } from '@/store/hooks';
import { MetricCell, MetricRow } from '@/ui/MetricCell';

const READING_KINDS = ['temperature', 'humidity', 'airQuality'] as const;

interface ReadingCellProps {
  kind: (typeof READING_KINDS)[number];
  sensors: Sensor[];
}

function ReadingCell({ kind, sensors }: ReadingCellProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatContext = useFormatContext();
  const reading = useLiveValues((values) => findFirstReading(sensors, values));
  const characteristicId = reading?.characteristicId ?? sensors[0]?.characteristic.id ?? '';

  return (
    <MetricCell
      label={t(`dashboard.readings.${kind}`)}
      value={reading ? formatSensorValue(kind, reading.value, formatContext) : '–'}
      onPress={() =>
        router.push({ pathname: '/history/[characteristicId]', params: { characteristicId } })
      }
    />
  );
}

export function MainReadings({ home }: { home: Home }): ReactElement | null {
  const index = useHomeIndex();
  const sensors = getSensors(
    index,
    home.accessories.filter((accessory) => isInLivingSpace(index, accessory)),
  );
  const cells = READING_KINDS.map((kind) => ({
    kind,
    sensors: filterSensorsByKind(sensors, kind),
  })).filter((cell) => cell.sensors.length > 0);

  if (cells.length === 0) return null;
  return (
    <MetricRow>
      {cells.map((cell) => (
        <ReadingCell key={cell.kind} {...cell} />
      ))}
    </MetricRow>
  );
}
