export { ControlPickerSheet } from './ControlPickerSheet';
