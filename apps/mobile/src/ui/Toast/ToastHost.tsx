import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { Toast, type ToastContent } from './Toast';

type ShowToast = (content: ToastContent) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Draws one toast at a time above `children`. A new toast replaces the current one. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ key: number; content: ToastContent } | null>(null);
  const [{ showToast, dismissToast }] = useState(() => ({
    showToast: (content: ToastContent) =>
      setToast((current) => ({ key: (current?.key ?? 0) + 1, content })),
    dismissToast: () => setToast(null),
  }));

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.key} {...toast.content} onDismiss={dismissToast} />}
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (showToast === null) {
    throw new Error('useToast was called outside ToastHost.');
  }
  return showToast;
}
