import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, BiometricMethod } from '../domain/lock';
import type { Biometrics } from '../types/biometrics';

const METHODS_BY_TYPE: Record<AuthenticationType, BiometricMethod> = {
  [AuthenticationType.FINGERPRINT]: Platform.OS === 'ios' ? 'touchId' : 'fingerprint',
  [AuthenticationType.FACIAL_RECOGNITION]: Platform.OS === 'ios' ? 'faceId' : 'face',
  [AuthenticationType.IRIS]: 'iris',
};

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  cancelAuthentication: () => cancelAuthenticate(),

  async getCapabilities() {
    const [hasHardware, isEnrolled, securityLevel, types] = await Promise.all([
      hasHardwareAsync(),
      isEnrolledAsync(),
      getEnrolledLevelAsync(),
      supportedAuthenticationTypesAsync(),
    ]);
    return {
      hasHardware,
      isEnrolled,
      hasPasscode: securityLevel !== SecurityLevel.NONE,
      methods: types.map((type) => METHODS_BY_TYPE[type]),
    };
  },

  async authenticate({ message, allowsPasscode }) {
    const response = await authenticateAsync({
      promptMessage: message,
      disableDeviceFallback: !allowsPasscode,
      // Otherwise Android asks for a tap after it has recognized the face.
      requireConfirmation: false,
    });
    return response.success ? 'success' : (RESULTS_BY_ERROR[response.error] ?? 'failed');
  },
};
