export { useBulkLightWrites } from './lib/useBulkLightWrites';
export { BulkWriteReport } from './ui/BulkWriteReport';
export { RoomDetailScreen } from './ui/RoomDetailScreen';
export { RoomsIndexScreen } from './ui/RoomsIndexScreen';
export { RoomsSplitView } from './ui/RoomsSplitView';
