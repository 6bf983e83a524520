export { StandaloneScreen } from './StandaloneScreen';
