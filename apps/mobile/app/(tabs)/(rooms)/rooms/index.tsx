export { RoomsIndexScreen as default } from '@/features/rooms';
