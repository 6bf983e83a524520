export { ExportForm } from './ExportForm';
