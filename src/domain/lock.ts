import { SECOND_MS } from '../constants/time';

export const LOCK_TIMEOUT_MS = 30 * SECOND_MS;
// Allows for a network time correction.
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

export type BiometricMethod = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

export interface BiometricCapabilities {
  /** On iOS, also false when the Face ID permission is revoked. */
  hasHardware: boolean;
  /** Also false when `hasHardware` is false, and during a lockout on some Android phones. */
  isEnrolled: boolean;
  hasPasscode: boolean;
  /** The phone's sensors, whether enrolled or not. */
  methods: BiometricMethod[];
}

/** The value before `getCapabilities` resolves and after it rejects. It keeps the lock enforced. */
export const UNKNOWN_CAPABILITIES: BiometricCapabilities = {
  hasHardware: false,
  isEnrolled: false,
  hasPasscode: true,
  methods: [],
};

export type AuthenticationResult = 'success' | 'failed' | 'cancelled' | 'lockout' | 'unavailable';

/** The strongest credential with which the phone can open the lock. */
type LockCredential = 'biometrics' | 'passcode' | 'none';

export function getLockCredential(capabilities: BiometricCapabilities): LockCredential {
  if (!capabilities.hasPasscode) return 'none';
  if (capabilities.isEnrolled) return 'biometrics';
  // Anyone who holds the phone can revoke the Face ID permission, so that must not remove the lock.
  return capabilities.hasHardware ? 'none' : 'passcode';
}

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/**
 * The monotonic clock stops while the phone sleeps, so the wall clock measures the timeout. A wall
 * clock that advanced less than the monotonic clock has been set back, which also counts.
 */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return isClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}
