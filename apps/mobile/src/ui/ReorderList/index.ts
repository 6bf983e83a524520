export { ReorderList } from './ReorderList';
export { ReorderRow } from './ReorderRow';
