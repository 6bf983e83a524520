export { NoRoomsState } from './NoRoomsState';
