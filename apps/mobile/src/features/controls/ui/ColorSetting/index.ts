export { ColorSetting } from './ColorSetting';
