export { Chip, type ChipOption } from './Chip';
