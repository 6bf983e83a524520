export { MissingCodeSuggestion } from './MissingCodeSuggestion';
