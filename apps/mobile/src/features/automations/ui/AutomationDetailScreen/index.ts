export { AutomationDetailScreen } from './AutomationDetailScreen';
