export { SceneGrid } from './SceneGrid';
