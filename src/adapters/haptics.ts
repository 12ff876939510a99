import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { ignoreError } from '../domain/errors';
import type { Haptics } from '../types/system';

// The action has already succeeded, so missing feedback is harmless.
const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};

// On Android the calls above drive the vibrator directly, for 50 ms at each step of a slider.
// These two are system effects that follow the touch feedback setting and exist on every version.
const androidHaptics: Haptics = {
  playSelection: () =>
    void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(ignoreError),
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(ignoreError),
};

export const haptics = Platform.OS === 'ios' ? iosHaptics : androidHaptics;
