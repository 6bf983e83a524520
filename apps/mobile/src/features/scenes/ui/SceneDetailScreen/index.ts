export { SceneDetailScreen } from './SceneDetailScreen';
