import { useEffect, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { QrScannerViewProps } from '@/platform/qrScanner/QrScanner';

import type { Emitter } from '../../fakes/Emitter';
import { styles } from './FakeCameraView.styles';

const SAMPLE_CODES = [
  { label: 'HomeKit', text: 'X-HM://007JNU5AE7OSX' },
  { label: 'Matter', text: 'MT:YZ7A0U.R02T.163EI00' },
  { label: 'Other', text: 'A QR code that is not a setup code' },
];

interface FakeCameraViewProps extends QrScannerViewProps {
  scans: Emitter<string>;
}

export function FakeCameraView({ scans, onScan }: FakeCameraViewProps): ReactElement {
  useEffect(() => scans.subscribe(onScan), [scans, onScan]);

  return (
    <View testID="fake-camera" style={styles.preview}>
      {SAMPLE_CODES.map(({ label, text }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`Simulate a scan: ${label}`}
          onPress={() => onScan(text)}
          style={styles.button}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
