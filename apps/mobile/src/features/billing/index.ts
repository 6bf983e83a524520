export { FreeAccessoryScreen } from './ui/FreeAccessoryScreen';
export { PaywallScreen } from './ui/PaywallScreen';
export { PlanSettings } from './ui/PlanSettings';
