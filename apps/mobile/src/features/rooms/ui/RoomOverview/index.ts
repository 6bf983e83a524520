export { RoomOverview } from './RoomOverview';
