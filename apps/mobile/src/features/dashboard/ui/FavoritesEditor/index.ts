export { FavoritesEditor } from './FavoritesEditor';
