export { SearchScreen } from './ui/SearchScreen';
