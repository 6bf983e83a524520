export { ImportReport } from './ImportReport';
