export { NameAndRoomScreen } from './NameAndRoomScreen';
