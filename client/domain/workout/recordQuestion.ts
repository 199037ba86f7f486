import type { ImportNotice } from '@/domain/import/importEntry';

import type { Workout } from './workout';
import type { WorkoutPrefill } from './workoutForm';

/** Identifies a workout by its id, or an import notice by its external id. */
export interface RecordReference {
  kind: 'workout' | 'notice';
  id: string;
}

/** A health record that adds to no figure until the user decides about it. */
export type RecordQuestion = RecordReference &
  ({ kind: 'workout'; record: Workout } | { kind: 'notice'; record: ImportNotice });

export const QUESTION_WEEK_COUNT = 12;

/** A longer elapsed time is more likely a forgotten pause than the duration of the workout. */
const MAX_PREFILLED_MINUTES = 180;

/** Returns the initial values of the manual workout that replaces the record of `question`. */
export function createReplacementPrefill({ kind, id, record }: RecordQuestion): WorkoutPrefill {
  const elapsedMinutes = kind === 'notice' ? record.elapsedMinutes : null;
  return {
    activityType: record.activityType,
    start: record.start,
    durationMin:
      elapsedMinutes && elapsedMinutes <= MAX_PREFILLED_MINUTES
        ? Math.round(elapsedMinutes)
        : undefined,
    replacedRecord: { kind, id },
  };
}
