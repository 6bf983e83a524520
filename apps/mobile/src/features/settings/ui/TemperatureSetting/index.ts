export { TemperatureSetting } from './TemperatureSetting';
