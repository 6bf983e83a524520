export { HouseMark } from './HouseMark';
