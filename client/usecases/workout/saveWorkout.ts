import { deleteDraftRow } from '@/db/draftRepository';
import { findProfile } from '@/db/profileRepository';
import { insertWorkouts } from '@/db/workoutRepository';
import { requireValue } from '@/domain/requireValue';
import {
  createSavePlan,
  getAffectedWorkoutId,
  listFormWeeks,
  type SavePlan,
  type WorkoutEntry,
} from '@/domain/workout/workoutSavePlan';
import type { AppContext } from '@/usecases/appContext';

import { writeRecordExclusion } from './excludeRecord';
import { readEntryWeeks } from './loadEntryWeeks';
import { getVisibleWorkout, writeUserEdit, type UndoableChange } from './writeUserEdit';

export interface SaveRequest extends WorkoutEntry {
  /** The entry's draft row, which need not exist. */
  draftId: number;
}

export interface SaveResult {
  plan: SavePlan;
  changes: UndoableChange[];
}

/**
 * Stores every workout of `request` in one transaction. Rejects for an invalid form, an edit of a
 * deleted workout, and a new workout whose `workoutId` is already stored.
 */
export function saveWorkout(
  { services, storage }: AppContext,
  request: SaveRequest,
): Promise<SaveResult> {
  const { workoutId, originalWorkout, form, draftId } = request;
  const now = services.clock.getCurrentTime();
  return storage.write(async (orm) => {
    const profile = requireValue(await findProfile(orm), 'profile');
    const editedWorkout = originalWorkout && (await getVisibleWorkout(orm, workoutId));
    const weeks = await readEntryWeeks(orm, {
      formWeeks: listFormWeeks(form, profile.weekStart),
      affectedWorkoutId: getAffectedWorkoutId(request),
      weekStart: profile.weekStart,
    });
    const plan = createSavePlan(request, weeks, profile, now);
    if (plan.invalidFields.length > 0) {
      throw new RangeError(
        `form of workoutId=${workoutId} has invalid fields: ${plan.invalidFields.join(', ')}`,
      );
    }

    await deleteDraftRow(orm, draftId);
    if (editedWorkout) {
      return { plan, changes: [await writeUserEdit(orm, editedWorkout, plan.workout, now)] };
    }
    const workouts = plan.workouts.map((workout, index) => ({
      ...workout,
      id: index === 0 ? workoutId : services.idGenerator.createId(),
      userEditedAt: now.toISOString(),
    }));
    await insertWorkouts(orm, workouts);
    const insertions = workouts.map(({ id }) => ({ workoutId: id, previousWorkout: null }));
    const exclusions = form.replacedRecord
      ? await writeRecordExclusion(orm, form.replacedRecord, now)
      : [];
    return { plan, changes: [...insertions, ...exclusions] };
  });
}
