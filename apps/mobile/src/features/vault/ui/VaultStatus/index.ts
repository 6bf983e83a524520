export { VaultStatus } from './VaultStatus';
