export { PlanSettings } from './PlanSettings';
