export { PaywallLinks } from './PaywallLinks';
