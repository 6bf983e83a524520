export { MetricCell } from './MetricCell';
export { MetricRow } from './MetricRow';
