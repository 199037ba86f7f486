import type { BackgroundScheduler } from '@/services/backgroundScheduler/types';

const TASK_INTERVAL_MS = 15 * 60_000;

let task: (() => Promise<boolean>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

export const previewScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    task = runTask;
  },
  async registerTask() {
    timer ??= setInterval(() => task?.(), TASK_INTERVAL_MS);
  },
  async unregisterTask() {
    clearInterval(timer);
    timer = undefined;
  },
};
