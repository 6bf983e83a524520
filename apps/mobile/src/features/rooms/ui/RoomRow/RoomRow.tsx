import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/domain/home/types';
import { getLitLights } from '@/domain/summary/lights';
import { filterSensorsByKind, findFirstReading } from '@/domain/summary/readings';
import { formatTemperature, getRoomIcon, useTemperatureUnit } from '@/features/controls';
import { useLiveValues } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';

import { useRoomContents } from '../../lib/useRoomContents';

interface RoomRowProps {
  room: Room;
  /** Omits the temperature and the chevron, for a narrow pane. */
  isCompact?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function RoomRow({ room, isCompact, isSelected, onPress }: RoomRowProps): ReactElement {
  const { t } = useTranslation();
  const temperatureUnit = useTemperatureUnit();
  const { accessories, lights, sensors } = useRoomContents(room.id);
  const thermometers = filterSensorsByKind(sensors, 'temperature');
  const litCount = useLiveValues((values) => getLitLights(lights, values).length);
  const temperature = useLiveValues((values) => findFirstReading(thermometers, values)?.value);

  const accessoryText = t('rooms.accessoryCount', { count: accessories.length });
  const unlitTone = isSelected ? 'accent' : 'neutral';
  const lightText = t('rooms.lightsOn', { count: litCount });

  return (
    <ListRow
      variant="card"
      icon={getRoomIcon(room.name)}
      iconTone={litCount > 0 ? 'lighting' : unlitTone}
      isIconSolid={litCount > 0 || isSelected}
      title={room.name}
      subtitle={lights.length > 0 ? `${accessoryText} · ${lightText}` : accessoryText}
      value={
        isCompact || temperature === undefined
          ? undefined
          : formatTemperature(temperature, temperatureUnit)
      }
      hasChevron={!isCompact}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
