import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrScanner, QrScannerViewProps } from './QrScanner';

function CameraScannerView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      facing="back"
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceQrScanner(): QrScanner {
  return {
    async requestPermission() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    View: CameraScannerView,
  };
}
