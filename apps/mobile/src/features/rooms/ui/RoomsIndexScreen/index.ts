export { RoomsIndexScreen } from './RoomsIndexScreen';
