export { HomePickerSheet } from './HomePickerSheet';
