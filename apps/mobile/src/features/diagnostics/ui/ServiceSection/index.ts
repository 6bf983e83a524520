export { ServiceSection } from './ServiceSection';
