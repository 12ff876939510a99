import type { Clock } from '../types/system';

export const clock: Clock = {
  now: () => new Date(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
