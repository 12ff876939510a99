import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { processSequentially } from './progress';

test('an event can abort a task whose items block the thread', async () => {
  const clock = { ...createFakeClock(), startTimer: setTimeout };
  const controller = new AbortController();
  const processItem = jest.fn(async () => clock.advanceTime(1000));
  setTimeout(() => controller.abort(), 0);

  const task = processSequentially([1, 2, 3], { signal: controller.signal, clock }, processItem);

  await expect(task).rejects.toThrow('aborted');
  expect(processItem).toHaveBeenCalledTimes(1);
});
