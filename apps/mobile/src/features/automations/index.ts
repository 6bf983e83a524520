export { useAutomationLabel } from './lib/useAutomationLabel';
export { AutomationDetailScreen } from './ui/AutomationDetailScreen';
export { AutomationEditorScreen } from './ui/AutomationEditorScreen';
export { AutomationEmptyState } from './ui/AutomationEmptyState';
export { AutomationList } from './ui/AutomationList';
export { AutomationRow } from './ui/AutomationRow';
