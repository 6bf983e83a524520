export { SceneResultSheet } from './SceneResultSheet';
