export { RoomMenu } from './RoomMenu';
