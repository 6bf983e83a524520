export { ReadingLineChart } from './ReadingLineChart';
