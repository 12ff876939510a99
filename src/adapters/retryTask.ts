import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { RetryTask } from '../types/reminders';

const TASK_NAME = 'reminder-retry';
// The shortest interval that either system accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

export const retryTask: RetryTask = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  registerTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),

  unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
