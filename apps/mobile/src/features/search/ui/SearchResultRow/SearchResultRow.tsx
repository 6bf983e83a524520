import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessoryRow, ControlTile, getRoomIcon } from '@/features/controls';
import { SceneTile } from '@/features/scenes';
import { useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { TileRow } from '@/ui/TileGrid';

import type { ResultRow } from '../../lib/createResultRows';

interface SearchResultRowProps {
  row: ResultRow;
  columnCount: number;
}

export function SearchResultRow({ row, columnCount }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { accessoriesByRoomId, roomsById } = useHomeIndex();

  switch (row.type) {
    case 'header':
      return <SectionHeader title={t(`search.${row.section}`)} />;
    case 'room': {
      const { id: roomId, name } = row.room;
      const count = accessoriesByRoomId.get(roomId)?.length ?? 0;
      return (
        <ListRow
          variant="card"
          title={name}
          subtitle={t('rooms.accessoryCount', { count })}
          icon={getRoomIcon(name)}
          onPress={() =>
            router.push({ pathname: '/rooms/[roomId]', params: { roomId } }, { withAnchor: true })
          }
        />
      );
    }
    case 'scenes':
      return (
        <TileRow columnCount={columnCount}>
          {row.scenes.map((scene) => (
            <SceneTile key={scene.id} scene={scene} />
          ))}
        </TileRow>
      );
    case 'controls':
      return (
        <TileRow columnCount={columnCount}>
          {row.controls.map((control) => (
            <ControlTile key={control.serviceId} control={control} />
          ))}
        </TileRow>
      );
    case 'plainAccessory': {
      const roomName = roomsById.get(row.accessory.roomId)?.name;
      return <AccessoryRow variant="card" accessory={row.accessory} subtitle={roomName} />;
    }
  }
}
