export { RoomDetailScreen } from './RoomDetailScreen';
