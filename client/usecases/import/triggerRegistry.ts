import type { StoreChangeCallback } from '@/services/health/types';
import { createTaskQueue } from '@/services/taskQueue';
import type { AppServices } from '@/services/types';
import { settlePlatformCall } from '@/usecases/platformCall';

/** Registers background delivery and the periodic task. Neither method rejects. */
export interface TriggerRegistry {
  registerTriggers(onStoreChange: StoreChangeCallback): Promise<void>;
  unregisterTriggers(): Promise<void>;
}

type CallsByOperation = Record<string, Promise<void>>;

export function createTriggerRegistry({
  healthSource,
  backgroundScheduler,
  diagnostics,
}: AppServices): TriggerRegistry {
  const enqueueTask = createTaskQueue();
  /** Null at launch and after a failed call, so that the next request reaches the platform. */
  let isRegistered: boolean | null = null;

  function applyState(shouldRegister: boolean, startCalls: () => CallsByOperation): Promise<void> {
    return enqueueTask(async () => {
      if (isRegistered === shouldRegister) return;
      const results = await Promise.all(
        Object.entries(startCalls()).map(([operation, call]) =>
          settlePlatformCall(call, operation, diagnostics),
        ),
      );
      isRegistered = results.every(Boolean) ? shouldRegister : null;
    });
  }

  return {
    registerTriggers: (onStoreChange) =>
      applyState(true, () => ({
        subscribeBackground: healthSource.subscribeBackground(onStoreChange),
        registerTask: backgroundScheduler.registerTask(),
      })),
    unregisterTriggers: () =>
      applyState(false, () => ({
        unsubscribeBackground: healthSource.unsubscribeBackground(),
        unregisterTask: backgroundScheduler.unregisterTask(),
      })),
  };
}
