export { AccessoryDetailScreen } from './ui/AccessoryDetailScreen';
export { NameAndRoomScreen } from './ui/NameAndRoomScreen';
