export { AutomationRow } from './AutomationRow';
