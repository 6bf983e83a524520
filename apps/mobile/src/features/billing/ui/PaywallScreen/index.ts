export { PaywallScreen } from './PaywallScreen';
