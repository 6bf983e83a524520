export { useUndoToast } from './lib/useUndoToast';
