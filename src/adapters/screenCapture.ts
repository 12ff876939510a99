import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCapture } from '../types/screenCapture';

const MAX_BLUR_INTENSITY = 1;
const TRANSIENT_KEY = 'transient';

const iosScreenCapture: ScreenCapture = {
  async enableProtection() {
    // Each enable call adds another pair of native observers.
    await disableAppSwitcherProtectionAsync();
    await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },
  disableProtection: () => disableAppSwitcherProtectionAsync(),
};

const androidScreenCapture: ScreenCapture = {
  async enableProtection() {
    await preventScreenCaptureAsync();
    // A recreated activity has lost FLAG_SECURE, but the library skips the native call for a key
    // that is already active. An inactive key forces the call.
    await preventScreenCaptureAsync(TRANSIENT_KEY);
    await allowScreenCaptureAsync(TRANSIENT_KEY);
  },
  disableProtection: () => allowScreenCaptureAsync(),
};

export const screenCapture = Platform.OS === 'ios' ? iosScreenCapture : androidScreenCapture;
