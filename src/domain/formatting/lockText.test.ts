import { describeLockSetting, getUnlockMessage } from './lockText';

const ENROLLED = { hasHardware: true, isEnrolled: true, hasPasscode: true, methods: ['faceId'] };
const NOT_ENROLLED = { ...ENROLLED, isEnrolled: false };
const PERMISSION_REVOKED = { ...NOT_ENROLLED, hasHardware: false };
const NO_HARDWARE = { ...PERMISSION_REVOKED, methods: [] };

describe('describeLockSetting', () => {
  test.each([
    [['faceId'], 'Face ID or passcode'],
    [['touchId'], 'Touch ID or passcode'],
    [['fingerprint'], 'Fingerprint or passcode'],
    [['fingerprint', 'face'], 'Fingerprint, face unlock or passcode'],
    [[], 'Biometrics or passcode'],
  ])('names the methods %j', (methods, expectedHint) => {
    expect(describeLockSetting(false, { ...ENROLLED, methods }).hint).toBe(expectedHint);
  });

  test('shows a skipped lock as off and disabled', () => {
    expect(describeLockSetting(true, NOT_ENROLLED)).toEqual({
      isOn: false,
      isDisabled: true,
      hint: 'Set up Face ID in your phone’s settings first',
    });
  });

  test('explains a revoked Face ID permission', () => {
    expect(describeLockSetting(true, PERMISSION_REVOKED)).toEqual({
      isOn: true,
      isDisabled: false,
      hint: 'Passcode only. Allow Face ID in your phone’s settings.',
    });
  });

  test('a phone without a sensor cannot turn the lock on', () => {
    expect(describeLockSetting(false, NO_HARDWARE).isDisabled).toBe(true);
  });

  test('a phone without a sensor can turn the lock off', () => {
    expect(describeLockSetting(true, NO_HARDWARE).isDisabled).toBe(false);
  });
});

describe('getUnlockMessage', () => {
  test.each([
    [null, 'Unlock with Face ID or your passcode.'],
    ['cancelled', 'Unlock with Face ID or your passcode.'],
    ['failed', 'That didn’t work.\nTry again, or use your passcode.'],
    ['lockout', 'Too many attempts. Wait a moment, then use your passcode.'],
  ])('describes lastResult=%s', (lastResult, expectedMessage) => {
    expect(getUnlockMessage(lastResult, ENROLLED)).toBe(expectedMessage);
  });

  test('omits a method that cannot be used', () => {
    expect(getUnlockMessage(null, PERMISSION_REVOKED)).toBe('Unlock with your passcode.');
  });
});
