export { SceneArrangeScreen } from './ui/SceneArrangeScreen';
export { SceneDetailScreen } from './ui/SceneDetailScreen';
export { SceneEditorScreen } from './ui/SceneEditorScreen';
export { SceneIndexScreen } from './ui/SceneIndexScreen';
export { SceneResultSheet } from './ui/SceneResultSheet';
export { SceneTabLayout } from './ui/SceneTabLayout';
export { SceneTile } from './ui/SceneTile';
