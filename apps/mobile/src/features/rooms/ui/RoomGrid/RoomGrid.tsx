import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Room } from '@/domain/home/types';
import { SectionHeader } from '@/ui/SectionHeader';
import { splitIntoRows, TileRow, useTileColumnCount } from '@/ui/TileGrid';

import { getRoomHref } from '../../lib/getRoomHref';
import { RoomRow } from '../RoomRow';
import { styles } from './RoomGrid.styles';

const MAX_ROOM_COUNT = 8;

/** Shortcuts to the first rooms of a home. Each is as wide as two tiles. */
export function RoomGrid({ rooms }: { rooms: Room[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { columnCount: tileColumnCount, onLayout } = useTileColumnCount();
  const columnCount = Math.ceil(tileColumnCount / 2);
  const showAllAction = { label: t('rooms.showAll'), onPress: () => router.navigate('/rooms') };

  return (
    <View onLayout={onLayout} style={styles.grid}>
      <SectionHeader
        title={t('rooms.title')}
        action={rooms.length > MAX_ROOM_COUNT ? showAllAction : undefined}
      />
      {splitIntoRows(rooms.slice(0, MAX_ROOM_COUNT), columnCount).map((rowRooms, rowIndex) => (
        <TileRow key={rowIndex} columnCount={columnCount}>
          {rowRooms.map((room) => (
            <RoomRow
              key={room.id}
              room={room}
              isCompact={tileColumnCount < 2 * columnCount}
              onPress={() => router.navigate(getRoomHref(room.id))}
            />
          ))}
        </TileRow>
      ))}
    </View>
  );
}
