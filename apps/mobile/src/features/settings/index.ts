export { LegalScreen } from './ui/LegalScreen';
export { SettingsOverview } from './ui/SettingsOverview';
