import { getWeekStartDate } from '@/domain/calendar/weeks';
import { calculateWeekChange, type WeekChange } from '@/domain/week/weekChange';
import { findOverlappingWorkout } from '@/domain/workout/overlap';
import type { Workout } from '@/domain/workout/workout';
import {
  createBlankWorkout,
  evaluateForm,
  type FormEvaluation,
} from '@/domain/workout/workoutEvaluation';
import { getFormDate, type WorkoutForm } from '@/domain/workout/workoutForm';
import { useProfile } from '@/store/selectors';
import { useWorkoutsAroundWeek } from '@/store/useWorkoutsAroundWeek';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';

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
  const profile = useProfile();
  const weekStartDate = getWeekStartDate(getFormDate(form, now), profile.weekStart);
  const storedWorkouts = useWorkoutsAroundWeek(weekStartDate);
  const base = storedWorkout
    ? (storedWorkouts?.find(({ id }) => id === workoutId) ?? storedWorkout)
    : createBlankWorkout(workoutId, profile, now);
  const evaluation = evaluateForm(form, base, storedWorkouts ?? [], now);
  return {
    ...evaluation,
    weekChange:
      storedWorkouts && calculateWeekChange(weekStartDate, storedWorkouts, evaluation.workout),
    overlappingWorkout: evaluation.errors.duration
      ? undefined
      : findOverlappingWorkout(evaluation.workout, storedWorkouts ?? []),
  };
}
