import * as LocalAuthentication from 'expo-local-authentication';

import { createDeviceAuthenticator } from './createDeviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } =
  jest.mocked(LocalAuthentication);
const authenticate = () => createDeviceAuthenticator().authenticate('Unlock');

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET));

it('succeeds with a passcode and no biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authenticate()).toBe('succeeded');
});

it('reports a device with no passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await authenticate()).toBe('passcodeNotSet');
});

it.each([
  ['user_cancel', 'canceled'],
  ['lockout', 'failed'],
] as const)('maps the error %s to %s', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticate()).toBe(expected);
});
