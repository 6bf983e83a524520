export { AccessoryRow } from './AccessoryRow';
