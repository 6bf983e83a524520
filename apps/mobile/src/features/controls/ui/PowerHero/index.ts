export { PowerHero } from './PowerHero';
