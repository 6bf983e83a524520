import type { ReactElement } from 'react';

import type { QrScanner, QrScannerViewProps } from '@/platform/qrScanner/QrScanner';

import { FakeCameraView } from '../components/FakeCameraView';
import { Emitter } from './Emitter';

export class FakeQrScanner implements QrScanner {
  permission: 'granted' | 'denied' = 'granted';
  private readonly scans = new Emitter<string>();

  readonly View = ({ onScan }: QrScannerViewProps): ReactElement => (
    <FakeCameraView scans={this.scans} onScan={onScan} />
  );

  readonly requestPermission = (): Promise<'granted' | 'denied'> =>
    Promise.resolve(this.permission);

  /** Reports `text` to the camera view, if it is mounted. */
  scanText(text: string): void {
    this.scans.emit(text);
  }
}
