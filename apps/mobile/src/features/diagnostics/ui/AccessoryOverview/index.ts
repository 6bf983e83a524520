export { AccessoryOverview } from './AccessoryOverview';
