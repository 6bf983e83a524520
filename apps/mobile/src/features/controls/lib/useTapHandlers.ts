import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const MAX_TAP_DISTANCE = 16;

interface TapHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: (event: GestureResponderEvent) => void;
}

/** Pressable also reports a drag that ends inside its bounds as a press. These handlers do not. */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const originRef = useRef<{ x: number; y: number } | null>(null);

  return {
    onPressIn({ nativeEvent }) {
      originRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onPress(event) {
      const origin = originRef.current;
      originRef.current = null;
      const distance = origin
        ? Math.hypot(event.nativeEvent.pageX - origin.x, event.nativeEvent.pageY - origin.y)
        : 0;
      if (distance > MAX_TAP_DISTANCE) return;
      onTap();
    },
  };
}
