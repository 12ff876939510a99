import type { AuthenticationResult, BiometricCapabilities } from '../domain/lock';

export interface AuthenticationPrompt {
  message: string;
  allowsPasscode: boolean;
}

export interface Biometrics {
  getCapabilities(): Promise<BiometricCapabilities>;
  /**
   * Shows the system prompt. On iOS the app is `inactive` meanwhile. Resolves to `cancelled` while
   * another prompt is open, and to `unavailable`, without a prompt, when no credential can be used.
   */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Resolves an open prompt to `cancelled`. Only Android implements it; iOS rejects. */
  cancelAuthentication(): Promise<void>;
}
