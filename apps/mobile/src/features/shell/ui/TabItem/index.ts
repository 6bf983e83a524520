export { TabItem } from './TabItem';
