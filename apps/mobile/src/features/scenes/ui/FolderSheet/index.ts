export { FolderSheet } from './FolderSheet';
