export { SensorRow } from './SensorRow';
