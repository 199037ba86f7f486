import { selectCountedWorkouts } from '@/domain/scoring/counting';
import {
  createSavePlan,
  isEditedWorkoutDeleted,
  type EntryWeeks,
  type SavePlan,
  type WorkoutEntry,
} from '@/domain/workout/workoutSavePlan';
import { useProfile } from '@/store/selectors';
import { useEntryWeeks } from '@/store/useEntryWeeks';

export interface WorkoutPreview extends SavePlan {
  /** True when the edited workout was deleted after the editor opened. */
  isDeleted: boolean;
  /** The dates of the entry's weeks that already have a counted workout of its activity. */
  loggedDates: string[];
}

const NO_WEEKS: EntryWeeks = { weekStartDates: [], workouts: [], targetChanges: [] };

/** Returns what saving `entry` at `now` would do. `weekChanges` is empty until the weeks are read. */
export function useWorkoutPreview(entry: WorkoutEntry, now: Date): WorkoutPreview {
  const profile = useProfile();
  const weeks = useEntryWeeks(entry);
  const { activityType } = entry.form;
  return {
    ...createSavePlan(entry, weeks ?? NO_WEEKS, profile, now),
    isDeleted: weeks !== null && isEditedWorkoutDeleted(entry, weeks),
    loggedDates: selectCountedWorkouts(weeks?.workouts ?? [])
      .filter((workout) => workout.activityType === activityType)
      .map(({ localDate }) => localDate),
  };
}
