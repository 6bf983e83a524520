export { RoleChips } from './RoleChips';
