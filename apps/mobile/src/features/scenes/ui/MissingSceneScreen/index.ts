export { MissingSceneScreen } from './MissingSceneScreen';
