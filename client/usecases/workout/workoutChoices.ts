import { listWorkoutsAroundWeeks } from '@/db/workoutRepository';
import { listOverlappingWorkouts } from '@/domain/workout/overlap';
import type { CountChoice, EnergyChoice } from '@/domain/workout/workout';
import type { AppContext } from '@/usecases/appContext';

import { getVisibleWorkout, writeUserEdit, type WorkoutChange } from './writeUserEdit';

/** 'prefer' withdraws every earlier choice to count an import that overlaps this one. */
export function setCountChoice(
  { services, storage }: AppContext,
  workoutId: string,
  countChoice: CountChoice | null,
): Promise<WorkoutChange[]> {
  const now = services.clock.getCurrentTime();
  return storage.write(async (orm) => {
    const workout = await getVisibleWorkout(orm, workoutId);
    const changes = [await writeUserEdit(orm, workout, { countChoice }, now)];
    if (countChoice !== 'prefer') return changes;
    const storedWorkouts = await listWorkoutsAroundWeeks(orm, workout.localDate, 1);
    for (const overlappingWorkout of listOverlappingWorkouts(workout, storedWorkouts)) {
      if (overlappingWorkout.countChoice === null || overlappingWorkout.countChoice === 'exclude')
        continue;
      // Null would list a faulty record as a question again.
      changes.push(
        await writeUserEdit(
          orm,
          overlappingWorkout,
          { countChoice: overlappingWorkout.recordFault && 'exclude' },
          now,
        ),
      );
    }
    return changes;
  });
}

export function setEnergyChoice(
  { services, storage }: AppContext,
  workoutId: string,
  energyChoice: EnergyChoice,
): Promise<WorkoutChange[]> {
  const now = services.clock.getCurrentTime();
  return storage.write(async (orm) => [
    await writeUserEdit(orm, await getVisibleWorkout(orm, workoutId), { energyChoice }, now),
  ]);
}
