export { TargetListEditor } from './TargetListEditor';
