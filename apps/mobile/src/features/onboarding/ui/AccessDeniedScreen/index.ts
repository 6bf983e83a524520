export { AccessDeniedScreen } from './AccessDeniedScreen';
