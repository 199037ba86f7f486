import { addCalendarDays } from '@/domain/calendar/dates';
import { getWeekStartDate, isDateInWeek, listWeekDates } from '@/domain/calendar/weeks';
import type { Profile } from '@/domain/profile/profile';
import { selectCountedWorkouts } from '@/domain/scoring/counting';
import { quantizeValue } from '@/domain/scoring/rounding';
import type { WeekChange } from '@/domain/week/weekChange';
import { getWeekTarget, type TargetChange } from '@/domain/week/weeklyTarget';
import { filterByWeek, sumMetHours } from '@/domain/week/weekSummary';

import { findOverlappingWorkout } from './overlap';
import type { Workout } from './workout';
import { createBlankWorkout, evaluateForm, type FormEvaluation } from './workoutEvaluation';
import { createEditForm, getFormChanges, getFormDate, type WorkoutForm } from './workoutForm';

/** The content of one editor. */
export interface WorkoutEntry {
  /** For several days, the id of the first day's workout. */
  workoutId: string;
  /** The edited row as it was when the editor opened. Null for a new workout. */
  originalWorkout: Workout | null;
  form: WorkoutForm;
}

/** The stored data on which the outcome of a save depends. */
export interface EntryWeeks {
  /** In ascending order. */
  weekStartDates: string[];
  /** The visible workouts of those weeks, and of two days on each side. */
  workouts: Workout[];
  targetChanges: TargetChange[];
}

export interface SavePlan extends FormEvaluation {
  /** Each week that receives a workout or whose total changes, in ascending order. */
  weekChanges: WeekChange[];
  /** False for an import that adds to no figure after the save. */
  isCounted: boolean;
  /** A counted workout that overlaps one of `workouts`. */
  overlappingWorkout: Workout | undefined;
}

/** Returns the distinct weeks of `dates`, in ascending order. */
function listWeekStartDates(dates: readonly string[], weekStart: number): string[] {
  return [...new Set(dates.map((date) => getWeekStartDate(date, weekStart)))].sort();
}

/** Covers every day that `otherDays` offers, so that selecting a day needs no further read. */
export function listFormWeeks(form: WorkoutForm, weekStart: number): string[] {
  const dates = form.otherDays ? listWeekDates(form.otherDays.firstDate) : [getFormDate(form)];
  return listWeekStartDates(dates, weekStart);
}

/** Adds the weeks that a change to `workout` affects. Its duplicate can lie in an adjacent week. */
export function addWorkoutWeeks(
  weekStartDates: readonly string[],
  { localDate }: Workout,
  weekStart: number,
): string[] {
  const adjacentDates = [-1, 1].map((dayCount) => addCalendarDays(localDate, dayCount));
  return listWeekStartDates([...weekStartDates, ...adjacentDates], weekStart);
}

/** Returns the id of the stored workout that `entry` edits or replaces. */
export function getAffectedWorkoutId({ originalWorkout, form }: WorkoutEntry): string | null {
  return (
    originalWorkout?.id ?? (form.replacedRecord?.kind === 'workout' ? form.replacedRecord.id : null)
  );
}

/** An edit applies only its changed fields, to the row as `storedWorkouts` has it now. */
function evaluateEntry(
  { workoutId, originalWorkout, form }: WorkoutEntry,
  storedWorkouts: readonly Workout[],
  profile: Profile,
  now: Date,
): FormEvaluation {
  if (!originalWorkout) {
    return evaluateForm(form, createBlankWorkout(workoutId, profile, now), storedWorkouts, now);
  }
  const base = storedWorkouts.find(({ id }) => id === workoutId) ?? originalWorkout;
  const changes = getFormChanges(form, createEditForm(originalWorkout));
  return evaluateForm({ ...createEditForm(base), ...changes }, base, storedWorkouts, now);
}

export function isEditedWorkoutDeleted(entry: WorkoutEntry, { workouts }: EntryWeeks): boolean {
  return entry.originalWorkout !== null && !workouts.some(({ id }) => id === entry.workoutId);
}

/** Returns the outcome of saving `entry` at `now`. The preview and the save both call this. */
export function createSavePlan(
  entry: WorkoutEntry,
  { weekStartDates, workouts: storedWorkouts, targetChanges }: EntryWeeks,
  profile: Profile,
  now: Date,
): SavePlan {
  const evaluation = evaluateEntry(entry, storedWorkouts, profile, now);
  const affectedId = getAffectedWorkoutId(entry);
  const countedBefore = selectCountedWorkouts(storedWorkouts);
  const countedAfter = selectCountedWorkouts(
    storedWorkouts.filter(({ id }) => id !== affectedId).concat(evaluation.workouts),
  );
  const countedEntries = countedAfter.filter(({ id }) => id === entry.workoutId);
  const weekChanges = weekStartDates
    .map((weekStartDate) => ({
      weekStartDate,
      beforeMetH: sumMetHours(filterByWeek(countedBefore, weekStartDate)),
      afterMetH: sumMetHours(filterByWeek(countedAfter, weekStartDate)),
      targetMetH: getWeekTarget(targetChanges, weekStartDate),
    }))
    .filter(
      ({ weekStartDate, beforeMetH, afterMetH }) =>
        quantizeValue(afterMetH - beforeMetH) !== 0 ||
        evaluation.workouts.some(({ localDate }) => isDateInWeek(localDate, weekStartDate)),
    );
  return {
    ...evaluation,
    weekChanges,
    isCounted: countedEntries.length === evaluation.workouts.length,
    overlappingWorkout: countedEntries
      .map((workout) => findOverlappingWorkout(workout, countedAfter))
      .find(Boolean),
  };
}
