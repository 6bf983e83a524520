export { LockedCodeCard } from './LockedCodeCard';
