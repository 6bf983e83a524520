export { DeleteAutomationRow } from './DeleteAutomationRow';
