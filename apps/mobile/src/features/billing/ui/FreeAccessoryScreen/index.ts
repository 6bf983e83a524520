export { FreeAccessoryScreen } from './FreeAccessoryScreen';
