export { AlarmCards } from './AlarmCards';
