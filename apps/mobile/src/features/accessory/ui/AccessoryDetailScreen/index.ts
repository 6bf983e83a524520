export { AccessoryDetailScreen } from './AccessoryDetailScreen';
