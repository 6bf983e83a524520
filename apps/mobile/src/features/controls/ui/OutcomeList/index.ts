export { OutcomeList } from './OutcomeList';
export { OutcomeRow } from './OutcomeRow';
