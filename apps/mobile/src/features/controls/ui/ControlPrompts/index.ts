export { ControlPrompts } from './ControlPrompts';
