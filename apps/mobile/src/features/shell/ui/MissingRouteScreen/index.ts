export { MissingRouteScreen } from './MissingRouteScreen';
