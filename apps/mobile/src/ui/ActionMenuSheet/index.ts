export { ActionMenuSheet, type MenuAction } from './ActionMenuSheet';
