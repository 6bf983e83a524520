export { RoomRow } from './RoomRow';
