import {
  getLockCredential,
  type AuthenticationResult,
  type BiometricCapabilities,
  type BiometricMethod,
} from '../lock';
import { formatList } from './format';

const METHOD_NAMES: Record<BiometricMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'fingerprint',
  face: 'face unlock',
  iris: 'iris scan',
};

interface LockSetting {
  isOn: boolean;
  isDisabled: boolean;
  hint: string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getMethodNames({ methods }: BiometricCapabilities): string[] {
  return methods.length > 0 ? methods.map((method) => METHOD_NAMES[method]) : ['biometrics'];
}

export function describeLockSetting(
  isEnabled: boolean,
  capabilities: BiometricCapabilities,
): LockSetting {
  const credential = getLockCredential(capabilities);
  const methodNames = getMethodNames(capabilities);
  const methodList = formatList(methodNames, 'or');

  if (credential === 'biometrics') {
    const hint = capitalizeText(formatList([...methodNames, 'passcode'], 'or'));
    return { isOn: isEnabled, isDisabled: false, hint };
  }
  if (credential === 'none') {
    const hint = `Set up ${methodList} in your phone’s settings first`;
    return { isOn: false, isDisabled: true, hint };
  }
  if (capabilities.methods.length > 0) {
    const hint = `Passcode only. Allow ${methodList} in your phone’s settings.`;
    return { isOn: isEnabled, isDisabled: false, hint };
  }
  // Without a sensor, the lock is on only after the data has moved from another phone.
  const hint = isEnabled ? 'Passcode only' : 'Needs a phone with fingerprint or face unlock';
  return { isOn: isEnabled, isDisabled: !isEnabled, hint };
}

export function getUnlockMessage(
  lastResult: AuthenticationResult | null,
  capabilities: BiometricCapabilities,
): string {
  if (lastResult === 'lockout') return 'Too many attempts. Wait a moment, then use your passcode.';
  if (lastResult === 'failed' || lastResult === 'unavailable') {
    return 'That didn’t work.\nTry again, or use your passcode.';
  }
  const methodNames = capabilities.isEnrolled ? getMethodNames(capabilities) : [];
  return `Unlock with ${formatList([...methodNames, 'your passcode'], 'or')}.`;
}
