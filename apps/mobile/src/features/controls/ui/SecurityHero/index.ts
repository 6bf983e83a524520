export { SecurityHero } from './SecurityHero';
