export { RoomsSplitView } from './RoomsSplitView';
