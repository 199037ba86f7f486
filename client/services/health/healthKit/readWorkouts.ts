import type { WorkoutProxyTyped, WorkoutQueryOptions } from '@kingstinct/react-native-healthkit';

import { mapRecords } from '../mapRecords';
import {
  createBackfillScope,
  formatAnchor,
  getListStartMs,
  parseAnchor,
  type QueryScope,
} from '../queryScope';
import type { DetailReader, QueryOptions, WorkoutQueryResult } from '../types';
import { NO_LIMIT, type HealthKitLibrary } from './library';
import { mapWorkout } from './mapWorkout';
import { runQuery } from './runQuery';

type WorkoutListing = Omit<WorkoutQueryResult, keyof DetailReader>;

/** The library's errors have no code. These are its messages for an undecodable anchor. */
const INVALID_ANCHOR_PATTERN = /Invalid base64 string|Error recreating/;

function createQueryOptions(startMs: number): WorkoutQueryOptions {
  return {
    limit: NO_LIMIT,
    filter: { date: { startDate: new Date(startMs), strictStartDate: true } },
  };
}

export async function readWorkouts(
  library: HealthKitLibrary,
  anchor: string | null,
  now: Date,
  options: QueryOptions,
): Promise<WorkoutListing> {
  const proxies: WorkoutProxyTyped[] = [];

  async function readScope(scope: QueryScope): Promise<WorkoutListing> {
    const { cursor, historyStartMs } = scope;
    const { workouts, deletedSamples, newAnchor } = await runQuery(() =>
      library.queryWorkoutSamplesWithAnchor({
        ...createQueryOptions(historyStartMs),
        // Nitro rejects null for an optional field.
        ...(cursor !== null && { anchor: cursor }),
      }),
    );
    proxies.push(...workouts);
    const listOptions = createQueryOptions(getListStartMs(now, options, deletedSamples.length));
    const isBackfill = cursor === null;
    if (!isBackfill)
      proxies.push(...(await runQuery(() => library.queryWorkoutSamples(listOptions))));

    // An empty result may be a denied read, whose anchor could skip workouts after a later grant.
    const nextCursor = workouts.length + deletedSamples.length > 0 ? newAnchor : cursor;
    const proxiesByUuid = new Map(proxies.map((proxy) => [proxy.uuid, proxy]));
    return {
      ...mapRecords([...proxiesByUuid.values()], mapWorkout),
      changedIds: new Set(isBackfill ? [] : workouts.map(({ uuid }) => uuid)),
      deletedIds: new Set(deletedSamples.map(({ uuid }) => uuid)),
      isBackfill,
      coveredStartMs: historyStartMs,
      nextAnchor: nextCursor === null ? null : formatAnchor(scope, nextCursor),
    };
  }

  try {
    return await readScope(parseAnchor(anchor, now));
  } catch (error) {
    if (!INVALID_ANCHOR_PATTERN.test(String(error))) throw error;
    options.onRecoveredError?.('decodeAnchor', error);
    return await readScope(createBackfillScope(now));
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}
