import { BRISK_WALK_KEY, getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { calculateMetHours } from '@/domain/scoring/met';
import type { WeeklyZone } from '@/domain/scoring/zones';

/** One workout, repeated on `dayCount` days of a week. */
export interface WeeklyRoutine {
  activityType: string;
  durationMin: number;
  dayCount: number;
}

/** The weekly guideline of the WHO (2020) and the American Cancer Society. */
export const ACTIVITY_GUIDELINE = {
  moderateMinutes: { min: 150, max: 300 },
  vigorousMinutes: { min: 75, max: 150 },
  strengthDayCount: 2,
  /** The CDC's minimum speed of a brisk walk. */
  briskWalkMph: 3,
} as const;

export const EXAMPLE_WEEKS: Record<WeeklyZone, readonly WeeklyRoutine[]> = {
  Baseline: [
    { activityType: WALKING_KEY, durationMin: 15, dayCount: 4 },
    { activityType: 'gardening', durationMin: 30, dayCount: 1 },
  ],
  Active: [
    { activityType: WALKING_KEY, durationMin: 30, dayCount: 6 },
    { activityType: 'yoga', durationMin: 60, dayCount: 1 },
  ],
  Shield: [
    { activityType: BRISK_WALK_KEY, durationMin: 45, dayCount: 4 },
    { activityType: 'exercise_bike', durationMin: 30, dayCount: 2 },
    { activityType: 'gardening', durationMin: 60, dayCount: 1 },
  ],
  Peak: [
    { activityType: BRISK_WALK_KEY, durationMin: 60, dayCount: 3 },
    { activityType: 'cycling', durationMin: 60, dayCount: 2 },
    { activityType: 'strength', durationMin: 30, dayCount: 1 },
  ],
};

/** Returns the unrounded weekly MET-hours of `routines` by the table method. */
export function sumRoutineMetHours(routines: readonly WeeklyRoutine[]): number {
  return routines.reduce(
    (totalMetH, { activityType, durationMin, dayCount }) =>
      totalMetH + calculateMetHours(getActivity(activityType).met, durationMin) * dayCount,
    0,
  );
}
