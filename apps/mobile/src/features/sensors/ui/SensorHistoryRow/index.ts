export { SensorHistoryRow } from './SensorHistoryRow';
