import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ContainerWidth {
  /** 0 until the first layout. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useContainerWidth(): ContainerWidth {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0. Keeping the last width avoids a reflow on its return.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { width, onLayout };
}
