import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { getNextToast, type ShownToast } from './getNextToast';
import { Toast, type ToastContent } from './Toast';

type ShowToast = (content: ToastContent) => void;

interface ToastCommands {
  showToast: ShowToast;
  dismissToast: () => void;
  /** Returns the function that releases the reservation. */
  reserveBottomEdge: () => () => void;
}

const ToastContext = createContext<ToastCommands | null>(null);

/** Draws one toast at a time above `children`. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ShownToast | null>(null);
  const [reservationCount, setReservationCount] = useState(0);
  const [commands] = useState(() => ({
    showToast: (content: ToastContent) => {
      const nowMs = Date.now();
      setToast((current) => getNextToast(current, content, nowMs));
    },
    dismissToast: () => setToast(null),
    reserveBottomEdge: () => {
      setReservationCount((count) => count + 1);
      return () => setReservationCount((count) => count - 1);
    },
  }));

  return (
    <ToastContext value={commands}>
      {children}
      {toast && (
        <Toast
          key={toast.key}
          message={toast.message}
          tone={toast.tone}
          action={toast.action}
          isBottomEdgeReserved={reservationCount > 0}
          onDismiss={commands.dismissToast}
        />
      )}
    </ToastContext>
  );
}

function useToastCommands(): ToastCommands {
  const commands = useContext(ToastContext);
  if (commands === null) {
    throw new Error('A toast hook was called outside ToastHost.');
  }
  return commands;
}

export function useToast(): ShowToast {
  return useToastCommands().showToast;
}

export function useDismissToast(): () => void {
  return useToastCommands().dismissToast;
}

/** Moves toasts to the top of the window while `isActive`, for a view with buttons at the bottom. */
export function useReserveBottomEdge(isActive: boolean): void {
  const { reserveBottomEdge } = useToastCommands();
  useEffect(() => (isActive ? reserveBottomEdge() : undefined), [isActive, reserveBottomEdge]);
}
