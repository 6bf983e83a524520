export { useDiscardPrompt } from './useDiscardPrompt';
