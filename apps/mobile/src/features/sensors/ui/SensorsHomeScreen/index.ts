export { SensorsHomeScreen } from './SensorsHomeScreen';
