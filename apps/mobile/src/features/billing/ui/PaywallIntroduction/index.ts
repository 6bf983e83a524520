export { PaywallIntroduction } from './PaywallIntroduction';
