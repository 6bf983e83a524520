export { FreeAccessorySheet, type FreeAccessoryRequest } from './FreeAccessorySheet';
