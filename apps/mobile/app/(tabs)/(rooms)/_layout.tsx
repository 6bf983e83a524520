export { RoomsSplitView as default } from '@/features/rooms';

export const unstable_settings = { anchor: 'rooms/index' };
