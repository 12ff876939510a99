import { hasLockTimedOut, type ClockReading } from '../domain/lock';
import type { Clock } from '../types/system';

/** Measures the app's time in the background against the lock's timeout. */
interface BackgroundTimer {
  /** Has no effect while the timer runs. */
  start(): void;
  /** Discards the elapsed time. Has no effect while the timer is stopped. */
  restart(): void;
  stop(): void;
  hasTimedOut(): boolean;
}

export function createBackgroundTimer(clock: Clock): BackgroundTimer {
  let startReading: ClockReading | null = null;

  function readClock(): ClockReading {
    return { wallTimeMs: clock.now().getTime(), monotonicTimeMs: clock.getMonotonicTimeMs() };
  }

  return {
    start() {
      startReading ??= readClock();
    },
    restart() {
      startReading &&= readClock();
    },
    stop() {
      startReading = null;
    },
    hasTimedOut: () => startReading !== null && hasLockTimedOut(startReading, readClock()),
  };
}
