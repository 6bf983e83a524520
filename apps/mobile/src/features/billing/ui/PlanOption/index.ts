export { PlanOption } from './PlanOption';
