export { useHistorySummary } from './lib/useHistorySummary';
export { RetentionSetting } from './ui/RetentionSetting';
export { SensorChartScreen } from './ui/SensorChartScreen';
export { SensorList } from './ui/SensorList';
export { SensorsHomeScreen } from './ui/SensorsHomeScreen';
