import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const nativeModule = jest.mocked(LocalAuthentication);
const { AuthenticationType, SecurityLevel } = LocalAuthentication;

beforeEach(() => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  nativeModule.hasHardwareAsync.mockResolvedValue(true);
  nativeModule.isEnrolledAsync.mockResolvedValue(false);
  nativeModule.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType.FINGERPRINT,
    AuthenticationType.FACIAL_RECOGNITION,
  ]);
});

test('getCapabilities reports hardware, enrolment and passcode separately', async () => {
  expect(await biometrics.getCapabilities()).toMatchObject({
    hasHardware: true,
    isEnrolled: false,
    hasPasscode: true,
  });
});

test('security level NONE means that the phone has no passcode', async () => {
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await biometrics.getCapabilities()).toMatchObject({ hasPasscode: false });
});

test('getCapabilities names the methods as the platform does', async () => {
  const methods = Platform.select({ ios: ['touchId', 'faceId'], android: ['fingerprint', 'face'] });

  expect(await biometrics.getCapabilities()).toMatchObject({ methods });
});

test('cancelAuthentication cancels the native prompt', async () => {
  await biometrics.cancelAuthentication();

  expect(nativeModule.cancelAuthenticate).toHaveBeenCalledTimes(1);
});

test.each([true, false])('authenticate passes allowsPasscode=%s', async (allowsPasscode) => {
  await biometrics.authenticate({ message: 'Unlock', allowsPasscode });

  expect(nativeModule.authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: !allowsPasscode,
    requireConfirmation: false,
  });
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'lockout'],
  [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  [{ success: false, error: 'not_available' }, 'unavailable'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
])('authenticate maps %j to %s', async (response, expectedResult) => {
  nativeModule.authenticateAsync.mockResolvedValue(response);

  const result = await biometrics.authenticate({ message: 'Unlock', allowsPasscode: true });

  expect(result).toBe(expectedResult);
});
