import { createFailure, createSuccess, type Result } from '@/domain/result';
import {
  PermissionDenied,
  type HealthSource,
  type QueryProgress,
  type WorkoutQueryResult,
} from '@/services/health/types';

import type { ImportFailure } from './importQueue';

/** A backfill can take minutes, so the timeout applies to the time without progress. */
export const QUERY_IDLE_TIMEOUT_MS = 60_000;

/** Never rejects. `onProgress` is not called after the result has settled. */
export function queryHealthSource(
  healthSource: HealthSource,
  anchor: string | null,
  onProgress: (progress: QueryProgress) => void,
): Promise<Result<WorkoutQueryResult, ImportFailure>> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const query = new Promise<WorkoutQueryResult>((resolve, reject) => {
    function restartTimer(): void {
      clearTimeout(timerId);
      timerId = setTimeout(reject, QUERY_IDLE_TIMEOUT_MS);
    }
    restartTimer();
    healthSource
      .queryWorkouts(anchor, (progress) => {
        if (isSettled) return;
        restartTimer();
        onProgress(progress);
      })
      .then(resolve, reject);
  });
  return query
    .then(createSuccess, (error: unknown) =>
      createFailure(error instanceof PermissionDenied ? 'denied' : 'query-error'),
    )
    .finally(() => {
      isSettled = true;
      clearTimeout(timerId);
    });
}
