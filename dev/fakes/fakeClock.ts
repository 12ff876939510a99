import type { CancelTimer, Clock } from '../../src/types/system';

export interface FakeClock extends Clock {
  /** Moves the time and fires the timers that become due. A negative value sets the clock back. */
  advanceTime(durationMs: number): void;
}

interface Timer {
  dueAtMs: number;
  fire: () => void;
}

const STOPPED_CLOCK: Clock = {
  now: () => new Date('2027-01-08T12:00:00.000Z'),
  getMonotonicTimeMs: () => 0,
  startTimer: () => () => undefined,
};

/** Adds an adjustable offset to `baseClock`. By default, only `advanceTime` moves the time. */
export function createFakeClock(baseClock: Clock = STOPPED_CLOCK): FakeClock {
  const timers = new Set<Timer>();
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;

  function getMonotonicTimeMs(): number {
    return baseClock.getMonotonicTimeMs() + monotonicOffsetMs;
  }

  return {
    now: () => new Date(baseClock.now().getTime() + wallOffsetMs),
    getMonotonicTimeMs,

    startTimer(callback, delayMs): CancelTimer {
      const timer: Timer = {
        dueAtMs: getMonotonicTimeMs() + delayMs,
        fire: () => {
          if (timers.delete(timer)) callback();
        },
      };
      timers.add(timer);
      const cancelBaseTimer = baseClock.startTimer(timer.fire, delayMs);
      return () => {
        timers.delete(timer);
        cancelBaseTimer();
      };
    },

    advanceTime(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += Math.max(0, durationMs);
      [...timers]
        .filter((timer) => timer.dueAtMs <= getMonotonicTimeMs())
        .sort((left, right) => left.dueAtMs - right.dueAtMs)
        .forEach((timer) => timer.fire());
    },
  };
}
