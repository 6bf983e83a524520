export { MissingCodeScreen } from './MissingCodeScreen';
