export { HeroCard } from './HeroCard';
export { HeroEmblem } from './HeroEmblem';
