import { BRISK_WALK_KEY, WALKING_KEY } from '@/domain/activity/activities';
import { roundHalfUp } from '@/domain/scoring/rounding';

import type { Workout } from './workout';

export type RecentWorkout = Pick<Workout, 'source' | 'activityType' | 'durationMin'>;

export interface WorkoutSuggestions {
  /** The activity with which a new workout opens. */
  activityType: string;
  /** Most used first. */
  frequentKeys: string[];
  lastDurationByKey: Record<string, number>;
}

export const SUGGESTION_WEEK_COUNT = 8;
const INITIAL_FREQUENT_KEYS = [WALKING_KEY, BRISK_WALK_KEY, 'cycling', 'yoga'];

/** Returns the duration with which to repeat a workout. A watch's seconds are rounded away. */
export function getRepeatDuration({ source, durationMin }: RecentWorkout): number {
  return source === 'manual' ? durationMin : roundHalfUp(durationMin, 0);
}

/** `recentWorkouts` is ordered from the last entered, which also breaks ties in frequency. */
export function createSuggestions(
  recentWorkouts: readonly RecentWorkout[],
  lastManualWorkout: RecentWorkout | null,
): WorkoutSuggestions {
  const countByKey = new Map<string, number>();
  for (const { activityType } of recentWorkouts) {
    countByKey.set(activityType, (countByKey.get(activityType) ?? 0) + 1);
  }
  const rankedKeys = [...countByKey]
    .map(([key, count], index) => ({ key, count, index }))
    .sort((left, right) => right.count - left.count || left.index - right.index)
    .map(({ key }) => key);

  const lastDurationByKey: Record<string, number> = {};
  for (const workout of [lastManualWorkout, ...recentWorkouts]) {
    if (workout) lastDurationByKey[workout.activityType] ??= getRepeatDuration(workout);
  }

  return {
    activityType: lastManualWorkout?.activityType ?? WALKING_KEY,
    frequentKeys: [...new Set([...rankedKeys, ...INITIAL_FREQUENT_KEYS])].slice(
      0,
      INITIAL_FREQUENT_KEYS.length,
    ),
    lastDurationByKey,
  };
}
