export { FolderNameSheet } from './FolderNameSheet';
