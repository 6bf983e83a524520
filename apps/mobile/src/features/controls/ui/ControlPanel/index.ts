export { ControlPanel } from './ControlPanel';
export { TargetEditor } from './TargetEditor';
