export { EditSetupCodeScreen } from './EditSetupCodeScreen';
