export { SensorsHomeScreen as default } from '@/features/sensors';
