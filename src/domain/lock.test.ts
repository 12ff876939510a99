import { hasLockTimedOut } from './lock';

const START = { wallTimeMs: 0, monotonicTimeMs: 0 };

test('time asleep counts although the monotonic clock has stopped', () => {
  expect(hasLockTimedOut(START, { wallTimeMs: 40_000, monotonicTimeMs: 1000 })).toBe(true);
});

test('a wall clock that was set back into the timeout counts as timed out', () => {
  expect(hasLockTimedOut(START, { wallTimeMs: 5000, monotonicTimeMs: 20_000 })).toBe(true);
});

test('a small time correction does not count as setting the clock back', () => {
  expect(hasLockTimedOut(START, { wallTimeMs: 9500, monotonicTimeMs: 10_000 })).toBe(false);
});
