import type { Orm } from '@/db/database';
import { removeDeletedWorkout } from '@/db/deletedWorkoutRepository';
import { setNoticeDismissed } from '@/db/importNoticeRepository';
import { findWorkout } from '@/db/workoutRepository';
import type { Workout } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

import { deleteManualWorkout } from './deleteWorkouts';
import { writeUserEdit, type UndoableChange, type WorkoutChange } from './writeUserEdit';

/** Selects only what the user can change: an import or a weight correction may have run since. */
function selectUserFields(current: Workout, previous: Workout): Partial<Workout> {
  if (current.source === 'manual') return { ...previous, weightKg: current.weightKg };
  const { activityType, metOverride, energyChoice, countChoice, hidden } = previous;
  return { activityType, metOverride, energyChoice, countChoice, hidden };
}

async function revertWorkout(
  orm: Orm,
  { workoutId, previousWorkout }: WorkoutChange,
  now: Date,
): Promise<void> {
  if (!previousWorkout) return deleteManualWorkout(orm, workoutId, now);
  const current = (await findWorkout(orm, workoutId)) ?? previousWorkout;
  await writeUserEdit(orm, current, selectUserFields(current, previousWorkout), now);
  await removeDeletedWorkout(orm, workoutId);
}

/** Reverts the `changes` of one action in one transaction. */
export function undoChanges(
  { services, storage }: AppContext,
  changes: readonly UndoableChange[],
): Promise<void> {
  const now = services.clock.getCurrentTime();
  return storage.write(async (orm) => {
    for (const change of changes) {
      if ('dismissedNoticeId' in change)
        await setNoticeDismissed(orm, change.dismissedNoticeId, false);
      else await revertWorkout(orm, change, now);
    }
  });
}
