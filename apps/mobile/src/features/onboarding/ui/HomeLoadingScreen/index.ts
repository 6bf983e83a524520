export { HomeLoadingScreen } from './HomeLoadingScreen';
