export { AccessoryLinkField } from './AccessoryLinkField';
