export { SettingsOverview as default } from '@/features/settings';
