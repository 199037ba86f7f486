import { formatRelativeDay } from '@/components/workout/workoutText';
import { getActivity } from '@/domain/activity/activities';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { addCalendarWeeks, isDateInWeek } from '@/domain/calendar/weeks';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, ZONE_LABELS } from '@/domain/scoring/zones';
import { getReachedZone, isTargetNewlyReached, type WeekChange } from '@/domain/week/weekChange';
import { getFormDate, type WorkoutForm } from '@/domain/workout/workoutForm';
import type { SavePlan } from '@/domain/workout/workoutSavePlan';

/** Gives "This week", "Last week" or "The week of 21 – 27 Dec". */
export function formatWeekSubject(weekStartDate: string, today: string): string {
  if (isDateInWeek(today, weekStartDate)) return 'This week';
  return isDateInWeek(addCalendarWeeks(today, -1), weekStartDate)
    ? 'Last week'
    : `The week of ${formatWeekRange(weekStartDate, today)}`;
}

function formatWeekOutcome(change: WeekChange, today: string): string {
  const { weekStartDate, beforeMetH, afterMetH, targetMetH } = change;
  const zone = getReachedZone(change);
  const reachedText = [zone && ZONE_LABELS[zone], isTargetNewlyReached(change) && 'your target']
    .filter(Boolean)
    .join(' and ');
  if (reachedText && isDateInWeek(today, weekStartDate)) return `You have reached ${reachedText}.`;
  const total = formatWeeklyTotal(afterMetH, targetMetH);
  const verb = total === formatWeeklyTotal(beforeMetH, targetMetH) ? 'stays at' : 'is now';
  const sentence = `${formatWeekSubject(weekStartDate, today)} ${verb} ${total}`;
  return reachedText ? `${sentence} and reaches ${reachedText}.` : `${sentence}.`;
}

function formatSavedWorkouts({ workout, workouts, isCounted }: SavePlan): string {
  const { label } = getActivity(workout.activityType);
  if (workouts.length > 1) return `Saved ${label} on ${workouts.length} days.`;
  return isCounted
    ? `Saved ${label}, ${formatMetHours(workout.metHours)} MET-hours.`
    : `Saved ${label}, which is not counted.`;
}

/** The newest week comes first, because "You have reached" names no week. */
export function formatSaveMessage(plan: SavePlan, today: string): string {
  const outcomes = plan.weekChanges.map((change) => formatWeekOutcome(change, today));
  return [formatSavedWorkouts(plan), ...outcomes.reverse()].join(' ');
}

/** Gives "Cycling · Today" or "Cycling · 5 days". */
export function formatDraftSummary(form: WorkoutForm, today: string): string {
  const dates = form.otherDays?.selectedDates ?? [];
  const dayText =
    dates.length > 1
      ? `${dates.length} days`
      : formatRelativeDay(dates[0] ?? getFormDate(form), today);
  return `${getActivity(form.activityType).label} · ${dayText}`;
}

export function formatDiscardMessage(form: WorkoutForm, isEdit: boolean, today: string): string {
  return `${isEdit ? 'Changes' : 'Unsaved workout'} discarded: ${formatDraftSummary(form, today)}`;
}
