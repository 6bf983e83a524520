import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '@/ui/AppText';
import { RowGroupItem } from '@/ui/RowGroup';

import type { SensorEntry } from '../../lib/listSensorEntries';
import { SensorRow } from '../SensorRow';
import { styles } from './SensorList.styles';

interface SensorListItemProps {
  entry: SensorEntry;
  isFirstInList: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SensorListItem({
  entry,
  isFirstInList,
  isSelected,
  onPress,
}: SensorListItemProps): ReactElement {
  const { isWide } = useWindowLayout();
  const rowProps = { sensor: entry.sensor, subtitle: entry.accessoryName, onPress };

  return (
    <View>
      {entry.isFirstInRoom && (
        <View style={[styles.roomHeader, !isFirstInList && styles.laterRoomHeader]}>
          <AppText role="heading" variant="heading">
            {entry.roomName}
          </AppText>
        </View>
      )}
      {isWide ? (
        <View style={!entry.isFirstInRoom && styles.laterCard}>
          <SensorRow {...rowProps} variant="card" hasChevron={false} isSelected={isSelected} />
        </View>
      ) : (
        <RowGroupItem isFirst={entry.isFirstInRoom} isLast={entry.isLastInRoom}>
          <SensorRow {...rowProps} />
        </RowGroupItem>
      )}
    </View>
  );
}
