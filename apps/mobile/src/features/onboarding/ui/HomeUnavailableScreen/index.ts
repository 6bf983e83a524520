export { HomeUnavailableScreen } from './HomeUnavailableScreen';
