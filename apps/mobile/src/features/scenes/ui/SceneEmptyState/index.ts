export { SceneEmptyState } from './SceneEmptyState';
