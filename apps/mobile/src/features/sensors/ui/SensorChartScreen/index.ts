export { SensorChartScreen } from './SensorChartScreen';
