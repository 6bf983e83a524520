export { ProNotice } from './ProNotice';
