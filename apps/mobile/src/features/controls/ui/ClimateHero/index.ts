export { ClimateHero } from './ClimateHero';
