export { ControlHero, ControlSettings } from './ControlPanel';
export { TargetEditor } from './TargetEditor';
