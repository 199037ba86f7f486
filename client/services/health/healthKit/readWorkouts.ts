import type { WorkoutProxyTyped, WorkoutQueryOptions } from '@kingstinct/react-native-healthkit';

import { createBackfillScope, formatAnchor, parseAnchor, type QueryScope } from '../queryScope';
import { withStoreTimeout } from '../storeTimeout';
import { NO_LIMIT, type HealthKitLibrary } from './library';

interface WorkoutBatch {
  /** The caller disposes of them. A workout that is both new and recent has two proxies. */
  proxies: WorkoutProxyTyped[];
  nextAnchor: string | null;
}

/** The library's errors have no code. These are its messages for an undecodable anchor. */
const INVALID_ANCHOR_PATTERN = /Invalid base64 string|Error recreating/;

function createQueryOptions(startMs: number): WorkoutQueryOptions {
  return {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), strictStartDate: true } },
  };
}

async function readScope(library: HealthKitLibrary, scope: QueryScope): Promise<WorkoutBatch> {
  const { workouts: addedWorkouts, newAnchor } = await withStoreTimeout(
    library.queryWorkoutSamplesWithAnchor({
      ...createQueryOptions(scope.historyStartMs),
      // Nitro rejects null for an optional field.
      ...(scope.cursor !== null && { anchor: scope.cursor }),
    }),
  );
  const recentWorkouts = await withStoreTimeout(
    library.queryWorkoutSamples(createQueryOptions(scope.rereadStartMs)),
  );
  // An empty result may be a denied read, whose anchor could skip workouts after a later grant.
  const cursor = addedWorkouts.length > 0 ? newAnchor : scope.cursor;
  return {
    proxies: [...addedWorkouts, ...recentWorkouts],
    nextAnchor: cursor === null ? null : formatAnchor(scope, cursor),
  };
}

export async function readWorkouts(
  library: HealthKitLibrary,
  anchor: string | null,
  now: Date,
): Promise<WorkoutBatch> {
  try {
    return await readScope(library, parseAnchor(anchor, now));
  } catch (error) {
    if (!INVALID_ANCHOR_PATTERN.test(String(error))) throw error;
    return readScope(library, createBackfillScope(now));
  }
}
