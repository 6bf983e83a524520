export { SceneTabLayout } from './SceneTabLayout';
