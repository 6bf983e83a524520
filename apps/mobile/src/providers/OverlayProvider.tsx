import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from '@/ui/Sheet';
import { ToastHost } from '@/ui/Toast';

/** Hosts sheets and toasts. Sheets render here, so their contexts must be provided above it. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastHost>
          <SheetHost>{children}</SheetHost>
        </ToastHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
