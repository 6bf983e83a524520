export { SetupCodeCard } from './SetupCodeCard';
