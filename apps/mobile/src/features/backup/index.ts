export { BackupSettings } from './ui/BackupSettings';
