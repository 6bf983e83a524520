export { SensorList } from './SensorList';
