export { SceneListPane } from './SceneListPane';
