export { AddToHomeButton } from './AddToHomeButton';
