export { SetupCodeDetail } from './SetupCodeDetail';
