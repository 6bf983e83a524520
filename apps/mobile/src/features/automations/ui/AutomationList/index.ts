export { AutomationList } from './AutomationList';
