export { SettingsOverview } from './SettingsOverview';
