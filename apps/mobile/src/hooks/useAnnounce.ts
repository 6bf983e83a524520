import { AccessibilityInfo } from 'react-native';

function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns a function that has the screen reader speak `message`. */
export function useAnnounce(): (message: string) => void {
  return announceMessage;
}
