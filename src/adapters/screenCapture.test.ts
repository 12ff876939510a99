import { Platform } from 'react-native';

import { screenCapture } from './screenCapture';

// Only the native module is replaced, because the adapter depends on the library's key counting.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({}));
const nativeModule = jest.requireMock('expo-screen-capture/build/ExpoScreenCapture');

const NO_PROTECTION = { isWindowSecure: false, blurIntensities: [] };
const EXPECTED_PROTECTION = Platform.select({
  ios: { isWindowSecure: false, blurIntensities: [1] },
  android: { isWindowSecure: true, blurIntensities: [] },
});

function installNativeWindow() {
  const nativeWindow = { isWindowSecure: false, blurIntensities: [] };
  Object.assign(nativeModule, {
    preventScreenCapture: async () => (nativeWindow.isWindowSecure = true),
    allowScreenCapture: async () => (nativeWindow.isWindowSecure = false),
    enableAppSwitcherProtection: async (intensity) => nativeWindow.blurIntensities.push(intensity),
    disableAppSwitcherProtection: async () => (nativeWindow.blurIntensities = []),
  });
  return nativeWindow;
}

afterEach(() => screenCapture.disableProtection());

test('enableProtection applies the protection of the platform', async () => {
  const nativeWindow = installNativeWindow();

  await screenCapture.enableProtection();

  expect(nativeWindow).toEqual(EXPECTED_PROTECTION);
});

test('enableProtection is idempotent', async () => {
  const nativeWindow = installNativeWindow();

  await screenCapture.enableProtection();
  await screenCapture.enableProtection();

  expect(nativeWindow).toEqual(EXPECTED_PROTECTION);
});

test('enableProtection protects a recreated window', async () => {
  installNativeWindow();
  await screenCapture.enableProtection();
  const recreatedWindow = installNativeWindow();

  await screenCapture.enableProtection();

  expect(recreatedWindow).toEqual(EXPECTED_PROTECTION);
});

test('disableProtection removes the protection', async () => {
  const nativeWindow = installNativeWindow();
  await screenCapture.enableProtection();

  await screenCapture.disableProtection();

  expect(nativeWindow).toEqual(NO_PROTECTION);
});
