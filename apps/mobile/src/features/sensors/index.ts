export { RetentionSetting } from './ui/RetentionSetting';
export { SensorChartScreen } from './ui/SensorChartScreen';
export { SensorHistoryRow } from './ui/SensorHistoryRow';
export { SensorList } from './ui/SensorList';
export { SensorsHomeScreen } from './ui/SensorsHomeScreen';
