export { ControlTile } from './ControlTile';
