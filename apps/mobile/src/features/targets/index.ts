export { formatActionCount } from './lib/formatActionCount';
export { useDraftSave } from './lib/useDraftSave';
export { ProNotice } from './ui/ProNotice';
export { TargetList } from './ui/TargetList';
export { TargetListEditor } from './ui/TargetListEditor';
