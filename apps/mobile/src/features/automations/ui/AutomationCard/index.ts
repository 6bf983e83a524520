export { AutomationCard } from './AutomationCard';
