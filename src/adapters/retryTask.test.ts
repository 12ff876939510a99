import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { retryTask } from './retryTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const TASK_NAME = 'reminder-retry';

test('the task runs its handler and reports success', async () => {
  const runTask = jest.fn();
  retryTask.defineTask(runTask);
  const [, executeTask] = TaskManager.defineTask.mock.calls.find(([name]) => name === TASK_NAME);

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('registerTask requests an interval of 15 minutes', async () => {
  await retryTask.registerTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(TASK_NAME, { minimumInterval: 15 });
});

test('unregisterTask cancels the same task', async () => {
  await retryTask.unregisterTask();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(TASK_NAME);
});
