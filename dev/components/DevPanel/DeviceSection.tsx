import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';

import type { DevApp } from '../../session/launchDevApp';
import { PropertyChoice } from './PropertyChoice';

export function DeviceSection({ devApp }: { devApp: DevApp }): ReactElement {
  const { appLifecycle, deviceAuthenticator, qrScanner } = devApp.fakes;

  function leaveAndReturn(): void {
    appLifecycle.moveToBackground();
    appLifecycle.moveToForeground();
  }

  return (
    <>
      <PropertyChoice
        label="Authentication"
        fake={deviceAuthenticator}
        property="result"
        values={['succeeded', 'canceled', 'failed', 'passcodeNotSet']}
      />
      <PropertyChoice
        label="Camera permission"
        fake={qrScanner}
        property="permission"
        values={['granted', 'denied']}
      />
      <TextField
        label="Text to scan"
        hint="Open the scanner first. Press Enter to scan."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={({ nativeEvent }) => qrScanner.scanText(nativeEvent.text)}
      />
      <Button
        label="Go to the background and return"
        variant="secondary"
        onPress={leaveAndReturn}
      />
    </>
  );
}
