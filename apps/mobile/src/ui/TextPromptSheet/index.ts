export { TextPromptSheet } from './TextPromptSheet';
