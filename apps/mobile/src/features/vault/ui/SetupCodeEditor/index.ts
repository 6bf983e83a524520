export { SetupCodeEditor, type EditorMode } from './SetupCodeEditor';
