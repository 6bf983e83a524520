export { MissingAutomationScreen } from './MissingAutomationScreen';
