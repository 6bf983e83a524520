export { RemovedAccessoryScreen } from './RemovedAccessoryScreen';
