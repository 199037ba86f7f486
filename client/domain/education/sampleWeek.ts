import { getActivity } from '@/domain/activity/activities';
import { calculateMetHours } from '@/domain/scoring/met';
import { getWeeklyZone, type WeeklyZone } from '@/domain/scoring/zones';
import { sumMetHours } from '@/domain/week/weekSummary';

export interface SampleWorkout {
  /** Only its weekday is displayed. */
  date: string;
  activityType: string;
  durationMin: number;
  metHours: number;
  /** The week's total with this workout included. */
  runningTotalMetH: number;
  /** The zone of `runningTotalMetH`. */
  zone: WeeklyZone;
}

/** Onboarding's illustration, never stored. It ends in Shield, so that Peak does not read as a goal. */
export const SAMPLE_WEEK: readonly SampleWorkout[] = [
  { date: '2024-01-01', activityType: 'walking', durationMin: 60 },
  { date: '2024-01-02', activityType: 'yoga', durationMin: 60 },
  { date: '2024-01-04', activityType: 'cycling', durationMin: 60 },
  { date: '2024-01-06', activityType: 'raking', durationMin: 60 },
  { date: '2024-01-07', activityType: 'brisk_walk', durationMin: 60 },
]
  .map((workout) => ({
    ...workout,
    metHours: calculateMetHours(getActivity(workout.activityType).met, workout.durationMin),
  }))
  .map((workout, index, workouts) => {
    const runningTotalMetH = sumMetHours(workouts.slice(0, index + 1));
    return { ...workout, runningTotalMetH, zone: getWeeklyZone(runningTotalMetH) };
  });

export const SAMPLE_WEEK_TOTAL_MET_H = sumMetHours(SAMPLE_WEEK);
