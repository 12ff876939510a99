import Toast from 'react-native-toast-message';

import { SECOND_MS } from '../constants/time';
import { describeError } from '../domain/errors';

const SHORT_DURATION_MS = 3 * SECOND_MS;
const LONG_DURATION_MS = 7 * SECOND_MS;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** Confirms an action whose result is not on screen. */
export function showToast(title: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: title, props: { action }, visibilityTime });
}

export function showErrorToast(title: string, message: string): void {
  Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: LONG_DURATION_MS });
}

/** Resolves to whether `operation` succeeded, and shows the cause in a toast if it did not. */
export async function reportFailure(title: string, operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    showErrorToast(title, describeError(error));
    return false;
  }
}
