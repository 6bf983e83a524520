export { FreePlanRow } from './FreePlanRow';
