import type { Href } from 'expo-router';

export function getRoomHref(roomId: string): Href {
  return { pathname: '/rooms/[roomId]', params: { roomId } };
}
