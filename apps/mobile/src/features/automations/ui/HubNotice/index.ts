export { HubNotice } from './HubNotice';
