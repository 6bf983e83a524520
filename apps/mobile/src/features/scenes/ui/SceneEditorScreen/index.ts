export { SceneEditorScreen } from './SceneEditorScreen';
