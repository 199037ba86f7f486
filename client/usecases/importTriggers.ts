import type { AppServices } from '@/services/types';

import { getAppContext } from './appContext';
import { importWorkouts } from './importWorkouts';

/** Call during evaluation of the entry module: a background launch mounts no React tree. */
export function startImportTriggers(services: AppServices): void {
  const runImport = (): Promise<void> => importWorkouts(getAppContext(services));
  services.backgroundScheduler.defineTask(runImport);
  void services.healthSource.subscribeBackground(runImport);
}
