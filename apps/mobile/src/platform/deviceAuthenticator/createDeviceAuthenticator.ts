import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, DeviceAuthenticator } from './DeviceAuthenticator';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  app_cancel: 'canceled',
  system_cancel: 'canceled',
  user_cancel: 'canceled',
  passcode_not_set: 'passcodeNotSet',
};

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticate(promptMessage) {
      // isEnrolledAsync tests biometrics only, and would exclude a device with just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'passcodeNotSet';
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      return result.success ? 'succeeded' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
  };
}
