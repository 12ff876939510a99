import type { Clock } from '../types/system';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, delayMs));
}

/** Awaiting a resolved promise does not let React Native render or handle touches; a timer does. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return waitForDelay(clock, 0);
}
