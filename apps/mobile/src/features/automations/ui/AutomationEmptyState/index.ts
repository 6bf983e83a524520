export { AutomationEmptyState } from './AutomationEmptyState';
