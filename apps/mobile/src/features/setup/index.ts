export { useAccessoryPairing } from './lib/useAccessoryPairing';
export { AddToHomeButton } from './ui/AddToHomeButton';
