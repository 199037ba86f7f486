import { findOverlappingWorkout } from '@/domain/overlap';
import { calculateWeekChange, type WeekChange } from '@/domain/weekChange';
import { getWeekStartDate } from '@/domain/weeks';
import type { Workout } from '@/domain/workout';
import { createBlankWorkout, evaluateForm, type FormEvaluation } from '@/domain/workoutEvaluation';
import { getFormDate, type WorkoutForm } from '@/domain/workoutForm';
import { useProfile } from '@/store/selectors';
import { useNearbyWorkouts } from '@/store/useNearbyWorkouts';
import type { EditorSetup } from '@/usecases/loadEditorSetup';

export interface WorkoutPreview extends FormEvaluation {
  /** Null while the workouts of the form's week are unavailable. */
  weekChange: WeekChange | null;
  overlappingWorkout: Workout | undefined;
}

/** Returns what saving `form` at `now` would store. */
export function useWorkoutPreview(
  { workoutId, storedWorkout }: EditorSetup,
  form: WorkoutForm,
  now: Date,
): WorkoutPreview {
  const { weightKg, weekStart } = useProfile();
  const weekStartDate = getWeekStartDate(getFormDate(form, now), weekStart);
  const nearbyWorkouts = useNearbyWorkouts(weekStartDate);
  const base = storedWorkout
    ? (nearbyWorkouts?.find(({ id }) => id === workoutId) ?? storedWorkout)
    : createBlankWorkout(workoutId, weightKg, now);
  const evaluation = evaluateForm(form, base, nearbyWorkouts ?? [], now);
  return {
    ...evaluation,
    weekChange:
      nearbyWorkouts && calculateWeekChange(weekStartDate, nearbyWorkouts, evaluation.workout),
    overlappingWorkout: evaluation.errors.duration
      ? undefined
      : findOverlappingWorkout(evaluation.workout, nearbyWorkouts ?? []),
  };
}
