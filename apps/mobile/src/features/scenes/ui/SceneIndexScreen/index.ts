export { SceneIndexScreen } from './SceneIndexScreen';
