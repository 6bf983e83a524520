export { TimeChart, type ChartGeometry, type ChartPoint } from './TimeChart';
