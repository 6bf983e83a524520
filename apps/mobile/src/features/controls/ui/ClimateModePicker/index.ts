export { ClimateModePicker } from './ClimateModePicker';
