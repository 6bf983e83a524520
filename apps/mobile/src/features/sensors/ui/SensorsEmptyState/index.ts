export { SensorsEmptyState } from './SensorsEmptyState';
