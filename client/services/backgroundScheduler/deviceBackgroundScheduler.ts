import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { withTimeout } from '../timeout';
import type { BackgroundScheduler } from './types';

/** The operating system stores this name, so it must not change between releases. */
const TASK_NAME = 'import-workouts';
/** A registered task keeps its interval until it is unregistered. */
const MINIMUM_INTERVAL_MINUTES = 30;
/** Android schedules the next run only after this one settles, and stops a job at 10 minutes. */
const TASK_TIMEOUT_MS = 5 * 60_000;

export const deviceBackgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await withTimeout(runTask(), TASK_TIMEOUT_MS);
        return BackgroundTaskResult.Success;
      } catch {
        // TaskManager logs a rejection, and a database error can contain health values.
        return BackgroundTaskResult.Failed;
      }
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
