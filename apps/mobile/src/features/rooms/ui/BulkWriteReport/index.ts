export { BulkWriteReport } from './BulkWriteReport';
