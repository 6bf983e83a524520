export { RoomsPane } from './RoomsPane';
