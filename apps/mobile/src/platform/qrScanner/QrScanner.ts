import type { ComponentType } from 'react';

export interface QrScannerViewProps {
  /** Called repeatedly while a code stays in view. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  /** Shows the system prompt on the first call. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** The camera preview. It fills its parent. */
  View: ComponentType<QrScannerViewProps>;
}
