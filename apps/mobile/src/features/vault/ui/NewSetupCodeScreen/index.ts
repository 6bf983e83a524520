export { NewSetupCodeScreen } from './NewSetupCodeScreen';
