export { DashboardScreen } from './ui/DashboardScreen';
