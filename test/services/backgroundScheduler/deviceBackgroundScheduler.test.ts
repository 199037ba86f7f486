import { BackgroundTaskResult } from 'expo-background-task';
import { expect, it, vi } from 'vitest';

import { deviceBackgroundScheduler as scheduler } from '@/services/backgroundScheduler/deviceBackgroundScheduler';

const { executors, registrations } = vi.hoisted(() => ({
  executors: new Map(),
  registrations: new Map(),
}));

vi.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => executors.set(name, executor),
}));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!executors.has(name)) throw new Error(`task ${name} is not defined`);
    registrations.set(name, options);
  },
  unregisterTaskAsync: async (name) => void registrations.delete(name),
}));

it('registers and unregisters the defined task, with its interval in minutes', async () => {
  const runTask = vi.fn();
  scheduler.defineTask(runTask);
  await scheduler.registerTask();
  expect([...registrations]).toEqual([['import-workouts', { minimumInterval: 30 }]]);
  await scheduler.unregisterTask();
  expect(registrations.size).toBe(0);
  expect(runTask).not.toHaveBeenCalled();
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('maps the task result %s to the library result %i', async (isSuccess, expectedResult) => {
  scheduler.defineTask(async () => isSuccess);
  expect(await executors.get('import-workouts')()).toBe(expectedResult);
});
