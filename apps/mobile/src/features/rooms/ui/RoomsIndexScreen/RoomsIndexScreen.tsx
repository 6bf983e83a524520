import type { ReactElement } from 'react';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSelectedHome } from '@/store/hooks';

import { RoomDetailScreen } from '../RoomDetailScreen';
import { RoomsPane } from '../RoomsPane';

/** The list on a phone. In a split view the list has its own pane, so this shows the first room. */
export function RoomsIndexScreen(): ReactElement {
  const { isWide } = useWindowLayout();
  const firstRoom = useSelectedHome()?.rooms[0];

  return isWide && firstRoom ? (
    <RoomDetailScreen key={firstRoom.id} roomId={firstRoom.id} />
  ) : (
    <RoomsPane />
  );
}
