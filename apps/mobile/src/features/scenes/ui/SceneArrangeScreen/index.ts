export { SceneArrangeScreen } from './SceneArrangeScreen';
