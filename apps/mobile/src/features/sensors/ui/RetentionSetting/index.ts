export { RetentionSetting } from './RetentionSetting';
