export { Button, type ButtonAction } from './Button';
