export { SceneTile } from './SceneTile';
