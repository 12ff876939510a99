import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { ignoreError } from '../domain/errors';
import type { Haptics } from '../types/system';

// The action has already succeeded, so missing feedback is harmless.
export const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
