import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';

/**
 * The room in the detail pane, or null while that pane shows the default room. The selection holds
 * while another screen, such as an accessory, covers the room.
 */
export function useSelectedRoomId(): string | null {
  const pathname = usePathname();
  const { roomId } = useGlobalSearchParams<{ roomId?: string }>();
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);
  const isRoomsRoute = pathname === '/rooms' || pathname.startsWith('/rooms/');
  const routeRoomId = pathname === '/rooms' ? null : (roomId ?? null);

  if (isRoomsRoute && routeRoomId !== selectedRoomId) {
    setSelectedRoomId(routeRoomId);
  }
  return selectedRoomId;
}
