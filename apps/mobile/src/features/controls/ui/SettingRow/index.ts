export { SettingRow } from './SettingRow';
