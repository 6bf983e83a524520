export { SetupCodeList } from './SetupCodeList';
