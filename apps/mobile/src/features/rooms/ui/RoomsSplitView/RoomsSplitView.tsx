import type { ReactElement } from 'react';

import { useSelectedHome } from '@/store/hooks';
import { SplitLayout } from '@/ui/SplitLayout';

import { useSelectedRoomId } from '../../lib/useSelectedRoomId';
import { RoomsPane } from '../RoomsPane';

export function RoomsSplitView(): ReactElement {
  const selectedRoomId = useSelectedRoomId();
  const firstRoomId = useSelectedHome()?.rooms[0]?.id;

  return (
    <SplitLayout
      list={
        firstRoomId !== undefined && <RoomsPane selectedRoomId={selectedRoomId ?? firstRoomId} />
      }
    />
  );
}
