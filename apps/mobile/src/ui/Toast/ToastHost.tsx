import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Toast, type ToastContent } from './Toast';

type ShowToast = (content: ToastContent) => void;

interface ToastCommands {
  showToast: ShowToast;
  /** Returns the function that releases the reservation. */
  reserveBottomEdge: () => () => void;
}

const ToastContext = createContext<ToastCommands | null>(null);

/** Draws one toast at a time above `children`. A new toast replaces the current one. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ key: number; content: ToastContent } | null>(null);
  const [reservationCount, setReservationCount] = useState(0);
  const [commands] = useState(() => ({
    showToast: (content: ToastContent) =>
      setToast((current) => ({ key: (current?.key ?? 0) + 1, content })),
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
          {...toast.content}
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

/** Moves toasts to the top of the window while `isActive`, for a view with buttons at the bottom. */
export function useReserveBottomEdge(isActive: boolean): void {
  const { reserveBottomEdge } = useToastCommands();
  useEffect(() => (isActive ? reserveBottomEdge() : undefined), [isActive, reserveBottomEdge]);
}
