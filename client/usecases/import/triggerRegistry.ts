import { createTaskQueue } from '@/services/taskQueue';
import type { AppServices } from '@/services/types';
import { settlePlatformCall } from '@/usecases/platformCall';

/** Registers background delivery and the periodic task. Neither method rejects. */
export interface TriggerRegistry {
  registerTriggers(onTrigger: () => Promise<void>): Promise<void>;
  unregisterTriggers(): Promise<void>;
}

export function createTriggerRegistry({
  healthSource,
  backgroundScheduler,
}: AppServices): TriggerRegistry {
  const enqueueTask = createTaskQueue();
  /** Null at launch and after a failed call, so that the next request reaches the platform. */
  let isRegistered: boolean | null = null;

  function applyState(shouldRegister: boolean, startCalls: () => Promise<void>[]): Promise<void> {
    return enqueueTask(async () => {
      if (isRegistered === shouldRegister) return;
      const results = await Promise.all(startCalls().map(settlePlatformCall));
      isRegistered = results.every(Boolean) ? shouldRegister : null;
    });
  }

  return {
    registerTriggers: (onTrigger) =>
      applyState(true, () => [
        healthSource.subscribeBackground(onTrigger),
        backgroundScheduler.registerTask(),
      ]),
    unregisterTriggers: () =>
      applyState(false, () => [
        healthSource.unsubscribeBackground(),
        backgroundScheduler.unregisterTask(),
      ]),
  };
}
