import type { Clock } from '../types/system';

export const clock: Clock = {
  now: () => new Date(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
