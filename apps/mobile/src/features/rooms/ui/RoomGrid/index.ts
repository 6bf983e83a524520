export { RoomGrid } from './RoomGrid';
