import { deleteDraftRow } from '@/db/draftRepository';
import { findProfile } from '@/db/profileRepository';
import { findWorkout, listWorkoutsAroundWeeks, upsertWorkout } from '@/db/workoutRepository';
import { getWeekStartDate } from '@/domain/calendar/weeks';
import { calculateWeekChange, type WeekChange } from '@/domain/week/weekChange';
import type { Workout } from '@/domain/workout/workout';
import { createBlankWorkout, evaluateForm } from '@/domain/workout/workoutEvaluation';
import { getFormDate, type WorkoutForm } from '@/domain/workout/workoutForm';
import type { AppContext } from '@/usecases/appContext';

import type { WorkoutChange } from './writeUserEdit';

export interface SaveRequest {
  workoutId: string;
  form: WorkoutForm;
  /** The draft row of a new workout. Null edits the stored workout `workoutId`. */
  draftId: number | null;
}

export interface SaveResult extends WorkoutChange {
  workout: Workout;
  weekChange: WeekChange;
}

/** Applies `form` to the row as it is now, so that values imported during an edit are kept. */
export function saveWorkout(
  { services, storage }: AppContext,
  { workoutId, form, draftId }: SaveRequest,
): Promise<SaveResult> {
  const now = services.clock.getCurrentTime();
  const isNew = draftId !== null;
  return storage.write(async (orm) => {
    const profile = await findProfile(orm);
    if (!profile) throw new Error('saveWorkout requires a stored profile');
    const base = isNew
      ? createBlankWorkout(workoutId, profile, now)
      : await findWorkout(orm, workoutId);
    if (!base) throw new Error('workoutId matches no stored workout');

    const weekStartDate = getWeekStartDate(getFormDate(form, now), profile.weekStart);
    const storedWorkouts = await listWorkoutsAroundWeeks(orm, weekStartDate, 1);
    const evaluation = evaluateForm(form, base, storedWorkouts, now);
    if (evaluation.invalidFields.length > 0) {
      throw new RangeError(`form has invalid fields: ${evaluation.invalidFields.join(', ')}`);
    }

    const workout = {
      ...evaluation.workout,
      updatedAt: now.toISOString(),
      userEditedAt: now.toISOString(),
    };
    if (isNew) await deleteDraftRow(orm, draftId);
    await upsertWorkout(orm, workout);
    return {
      workoutId,
      previousWorkout: isNew ? null : base,
      workout,
      weekChange: calculateWeekChange(weekStartDate, storedWorkouts, workout),
    };
  });
}
