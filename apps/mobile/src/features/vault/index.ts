export { EditSetupCodeScreen } from './ui/EditSetupCodeScreen';
export { NewSetupCodeScreen } from './ui/NewSetupCodeScreen';
export { SetupCodeList } from './ui/SetupCodeList';
export { SetupCodeScreen } from './ui/SetupCodeScreen';
export { VaultScreen } from './ui/VaultScreen';
