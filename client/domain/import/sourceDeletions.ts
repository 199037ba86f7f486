import { MS_PER_DAY } from '@/domain/calendar/dates';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';

/** Deletions beyond either limit are no corrections: stores purge old data, and users clear them. */
export const SOURCE_DELETION_LIMITS = { maxAgeDays: 14, maxCount: 5 } as const;

/**
 * Returns the rows to write. `deletedWorkouts` holds the rows that still have a deleted id after an
 * import has applied its rewritten records.
 */
export function planSourceDeletions(deletedWorkouts: readonly Workout[], now: Date): Workout[] {
  const { maxAgeDays, maxCount } = SOURCE_DELETION_LIMITS;
  if (deletedWorkouts.length > maxCount) return [];
  return deletedWorkouts
    .filter(({ start }) => now.getTime() - Date.parse(start) <= maxAgeDays * MS_PER_DAY)
    .map((workout) =>
      scoreWorkout({ ...workout, isDeletedAtSource: true, updatedAt: now.toISOString() }),
    );
}
