export { useBulkLightWrites } from './lib/useBulkLightWrites';
export { BulkWriteReport } from './ui/BulkWriteReport';
export { RoomDetailScreen } from './ui/RoomDetailScreen';
export { RoomGrid } from './ui/RoomGrid';
export { RoomsIndexScreen } from './ui/RoomsIndexScreen';
export { RoomsSplitView } from './ui/RoomsSplitView';
