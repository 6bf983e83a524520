import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

const TopSheetIdContext = createContext<string | undefined>(undefined);
const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);

/** Draws every `Sheet` above `children`, and tracks which open sheet is on top. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const [registerSheet] = useState(() => (sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  });

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <PortalProvider>{children}</PortalProvider>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

export function useIsTopSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  const registerSheet = useContext(RegisterSheetContext);

  useEffect(
    () => (isOpen ? registerSheet?.(sheetId) : undefined),
    [isOpen, registerSheet, sheetId],
  );

  return useContext(TopSheetIdContext) === sheetId && isOpen;
}
