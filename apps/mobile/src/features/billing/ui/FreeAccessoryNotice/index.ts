export { FreeAccessoryNotice } from './FreeAccessoryNotice';
