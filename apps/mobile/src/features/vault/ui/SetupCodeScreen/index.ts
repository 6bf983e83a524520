export { SetupCodeScreen } from './SetupCodeScreen';
