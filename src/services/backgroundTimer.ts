import { LOCK_TIMEOUT_MS } from '../domain/lock';
import type { Clock } from '../types/system';

/** Measures the app's time in the background against `LOCK_TIMEOUT_MS`. */
export interface BackgroundTimer {
  /** Has no effect while the timer runs. */
  start(): void;
  /** Discards the elapsed time. Has no effect while the timer is stopped. */
  restart(): void;
  stop(): void;
  hasTimedOut(): boolean;
}

export function createBackgroundTimer(clock: Clock): BackgroundTimer {
  let startedAt: Date | null = null;

  return {
    start() {
      startedAt ??= clock.now();
    },
    restart() {
      startedAt &&= clock.now();
    },
    stop() {
      startedAt = null;
    },
    hasTimedOut() {
      if (startedAt === null) return false;
      const elapsedMs = clock.now().getTime() - startedAt.getTime();
      return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
    },
  };
}
