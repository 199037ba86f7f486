import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from './types';

/** The operating system stores this name, so it must not change between releases. */
const TASK_NAME = 'import-workouts';
/** A registered task keeps its interval until it is unregistered. */
const MIN_INTERVAL_MINUTES = 30;

export const deviceBackgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
