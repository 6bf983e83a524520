export { SplitLayout } from './SplitLayout';
