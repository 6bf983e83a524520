export { MotorHero } from './MotorHero';
