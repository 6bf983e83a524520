import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type ReactElement } from 'react';

import { durationsMs } from '@/theme';

import { SheetOverlay, type SheetProps } from './SheetOverlay';

/**
 * A modal bottom sheet. Its content renders in `SheetHost`, outside the caller's contexts. While
 * closing it keeps the props that it last had when open, so a caller can clear its state at once.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const sheetId = useId();
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);

  if (isOpen && props !== lastOpenProps) {
    setLastOpenProps(props);
  }
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setOpeningCount(isOpen ? openingCount + 1 : openingCount);
  }

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setLastOpenProps(null), durationsMs.slow);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (lastOpenProps === null) {
    return null;
  }
  return (
    <Portal key={openingCount}>
      <SheetOverlay key={`${sheetId}-${openingCount}`} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}
