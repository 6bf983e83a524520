export { AutomationEditorScreen } from './AutomationEditorScreen';
