import { BackgroundTaskResult } from 'expo-background-task';
import { afterEach, expect, it, vi } from 'vitest';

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

function executeTask(runTask) {
  scheduler.defineTask(runTask);
  return executors.get('import-workouts')();
}

afterEach(() => vi.useRealTimers());

it('registers and unregisters the defined task, with its interval in minutes', async () => {
  const runTask = vi.fn();
  scheduler.defineTask(runTask);
  await scheduler.registerTask();
  expect([...registrations]).toEqual([['import-workouts', { minimumInterval: 30 }]]);
  await scheduler.unregisterTask();
  expect(registrations.size).toBe(0);
  expect(runTask).not.toHaveBeenCalled();
});

it('reports success when the task resolves', async () => {
  expect(await executeTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

it('reports failure without passing the error to the library, which would log it', async () => {
  const result = await executeTask(() => Promise.reject(new Error('query failed')));
  expect(result).toBe(BackgroundTaskResult.Failed);
});

it("settles a task that hangs before Android's 10-minute limit", async () => {
  vi.useFakeTimers();
  const result = executeTask(() => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(9 * 60_000);
  expect(await result).toBe(BackgroundTaskResult.Failed);
});
