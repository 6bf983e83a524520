export { DevRoot } from './DevRoot';
