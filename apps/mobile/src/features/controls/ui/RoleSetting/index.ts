export { RoleSetting, type SettingRole } from './RoleSetting';
