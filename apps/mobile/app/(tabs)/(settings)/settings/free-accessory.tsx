export { FreeAccessoryScreen as default } from '@/features/billing';
