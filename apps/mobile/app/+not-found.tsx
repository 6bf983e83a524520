export { MissingRouteScreen as default } from '@/features/shell';
