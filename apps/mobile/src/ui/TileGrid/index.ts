export { splitIntoRows } from './tileColumns';
export { TileGrid } from './TileGrid';
export { TileRow } from './TileRow';
export { useTileColumnCount } from './useTileColumnCount';
