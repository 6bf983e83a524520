export { PlanStatusCard } from './PlanStatusCard';
