import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiagnosticTrigger } from '@/services/diagnostics/types';
import { createTaskQueue } from '@/services/taskQueue';

/**
 * 'denied', 'unavailable' and 'update-required' need the user; the next trigger retries the others.
 * 'deferred' is no fault: the phone is locked, or the store allows no read in the background.
 */
export type ImportFailure =
  'denied' | 'unavailable' | 'update-required' | 'deferred' | 'query-error' | 'storage-error';

interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportStatus {
  isRunning: boolean;
  progress: ImportProgress | null;
  /** The result of the last finished import that was not deferred. */
  failure: ImportFailure | null;
}

export interface ImportRun {
  trigger: DiagnosticTrigger | undefined;
  isCancelled(): boolean;
  reportProgress(progress: ImportProgress): void;
}

/** Must not reject. */
type ImportTask = (run: ImportRun) => Promise<ImportFailure | null>;

export interface ImportQueue {
  statusStore: StoreApi<ImportStatus>;
  /**
   * Runs `task` after the running one. Calls made while a task is waiting share that task, which
   * takes the first call's `trigger` unless a later one is 'user'.
   */
  enqueueImport(task: ImportTask, trigger?: DiagnosticTrigger): Promise<ImportFailure | null>;
  /** Resets the status. Later imports do not wait for the cancelled ones. */
  cancelImports(): void;
}

const IDLE_STATUS: ImportStatus = { isRunning: false, progress: null, failure: null };

export function createImportQueue(): ImportQueue {
  const statusStore = createStore(() => IDLE_STATUS);
  let enqueueTask = createTaskQueue();
  let waitingResult: Promise<ImportFailure | null> | null = null;
  let waitingTrigger: DiagnosticTrigger | undefined;
  let generation = 0;

  async function runTask(task: ImportTask, taskGeneration: number): Promise<ImportFailure | null> {
    const isCancelled = (): boolean => taskGeneration !== generation;
    if (isCancelled()) return null;
    const trigger = waitingTrigger;
    waitingResult = null;
    statusStore.setState({ isRunning: true });
    const failure = await task({
      trigger,
      isCancelled,
      reportProgress(progress) {
        if (!isCancelled()) statusStore.setState({ progress });
      },
    });
    if (isCancelled()) return null;
    statusStore.setState({
      isRunning: false,
      progress: null,
      ...(failure !== 'deferred' && { failure }),
    });
    return failure;
  }

  return {
    statusStore,
    enqueueImport(task, trigger) {
      const taskGeneration = generation;
      if (waitingResult === null || trigger === 'user') waitingTrigger = trigger;
      waitingResult ??= enqueueTask(() => runTask(task, taskGeneration));
      return waitingResult;
    },
    cancelImports() {
      generation++;
      enqueueTask = createTaskQueue();
      waitingResult = null;
      statusStore.setState(IDLE_STATUS);
    },
  };
}
