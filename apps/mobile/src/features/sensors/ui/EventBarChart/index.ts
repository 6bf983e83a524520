export { EventBarChart } from './EventBarChart';
