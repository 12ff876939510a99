import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AuthenticationResult,
  BiometricCapabilities,
  BiometricMethod,
} from '../../src/domain/lock';
import type { Biometrics } from '../../src/types/biometrics';

// The values that expo-local-authentication reports in each situation.
const CAPABILITIES_BY_ENROLLMENT = {
  enrolled: { hasHardware: true, isEnrolled: true, hasPasscode: true },
  notEnrolled: { hasHardware: true, isEnrolled: false, hasPasscode: true },
  // Some Android phones report a lockout exactly like missing enrolment.
  lockout: { hasHardware: true, isEnrolled: false, hasPasscode: true },
  permissionRevoked: { hasHardware: false, isEnrolled: false, hasPasscode: true },
  noHardware: { hasHardware: false, isEnrolled: false, hasPasscode: true, methods: [] },
  noPasscode: { hasHardware: true, isEnrolled: false, hasPasscode: false },
} satisfies Record<string, Partial<BiometricCapabilities>>;

type Enrollment = keyof typeof CAPABILITIES_BY_ENROLLMENT;

export interface FakeBiometricsState {
  enrollment: Enrollment;
  methods: BiometricMethod[];
  /** The result of every following prompt. `pending` keeps the prompt open until it changes. */
  nextResult: AuthenticationResult | 'pending';
  /** The message of each prompt that was shown. */
  promptMessages: string[];
}

export interface FakeBiometrics extends Biometrics {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakeBiometricsState>;
}

export function createFakeBiometrics(): FakeBiometrics {
  const state = createStore<FakeBiometricsState>(() => ({
    enrollment: 'enrolled',
    methods: ['faceId'],
    nextResult: 'success',
    promptMessages: [],
  }));
  let resolveOpenPrompt: ((result: AuthenticationResult) => void) | null = null;

  function closePrompt(result: AuthenticationResult): void {
    resolveOpenPrompt?.(result);
    resolveOpenPrompt = null;
  }

  // Opening a prompt changes the state too, so a result that is already set applies at once.
  state.subscribe(({ nextResult }) => {
    if (nextResult !== 'pending') closePrompt(nextResult);
  });

  return {
    state,
    cancelAuthentication: async () => closePrompt('cancelled'),

    async getCapabilities() {
      const { enrollment, methods } = state.getState();
      return { methods, ...CAPABILITIES_BY_ENROLLMENT[enrollment] };
    },

    async authenticate({ message, allowsPasscode }) {
      const { enrollment, promptMessages } = state.getState();
      const { isEnrolled, hasPasscode } = CAPABILITIES_BY_ENROLLMENT[enrollment];
      const hasCredential = isEnrolled || (allowsPasscode && hasPasscode);
      if (!hasCredential) return enrollment === 'lockout' ? 'lockout' : 'unavailable';
      if (resolveOpenPrompt) return 'cancelled';

      return new Promise((resolve) => {
        resolveOpenPrompt = resolve;
        state.setState({ promptMessages: [...promptMessages, message] });
      });
    },
  };
}
