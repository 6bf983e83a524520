export { RoleSlider } from './RoleSlider';
