import { AccessibilityInfo } from 'react-native';

/** Adds `sendAccessibilityEvent`, which sheets call and react-native-web does not have. */
export function polyfillAccessibilityInfo(): void {
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}
