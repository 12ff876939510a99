import { clock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('startTimer calls back after delayMs', () => {
  const callback = jest.fn();
  clock.startTimer(callback, 100);

  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not call back', () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 100);

  cancelTimer();
  jest.advanceTimersByTime(100);

  expect(callback).not.toHaveBeenCalled();
});
