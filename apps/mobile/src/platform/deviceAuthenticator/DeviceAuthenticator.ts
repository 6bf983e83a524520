export type AuthenticationResult = 'succeeded' | 'canceled' | 'failed' | 'passcodeNotSet';

/** Biometric authentication, with the device passcode as its fallback. */
export interface DeviceAuthenticator {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
