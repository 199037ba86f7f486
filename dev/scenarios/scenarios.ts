import { getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks, getWeekStartDate, MS_PER_WEEK } from '@/domain/calendar/weeks';
import type { HealthRecord } from '@/domain/import/healthRecord';
import type { Profile } from '@/domain/profile/profile';
import type { Settings } from '@/domain/profile/settings';
import type { WeekBreak } from '@/domain/week/weekBreak';
import type { TargetChange } from '@/domain/week/weeklyTarget';
import type { Workout } from '@/domain/workout/workout';

import { createWorkoutHistory, SAMPLE_PROFILE } from './sampleData';
import { createSixMonths } from './sixMonths';
import watchFixture from '../../test/fixtures/health-records.json';

export interface Scenario {
  profile?: Partial<Profile>;
  settings?: Partial<Settings>;
  workouts?: Workout[];
  targetChanges?: TargetChange[];
  breaks?: WeekBreak[];
  healthRecords?: HealthRecord[];
}

const LARGE_WORKOUT_COUNT = 10_000;
const LARGE_WORKOUTS_PER_DAY = LARGE_WORKOUT_COUNT / 3652;

function createFourWeeks(now: Date): Scenario {
  const firstDate = addCalendarWeeks(
    getWeekStartDate(getDeviceDate(now), SAMPLE_PROFILE.weekStart),
    -3,
  );
  return {
    workouts: createWorkoutHistory(now, 40, 1.25).filter(({ localDate }) => localDate >= firstDate),
  };
}

/** Shifts the recorded workouts by whole weeks to the most recent past. */
function createWatchRecords(now: Date): Scenario {
  const records = watchFixture.healthRecords.map(({ record }) => record as HealthRecord);
  const lastEndMs = Math.max(...records.map(({ endDate }) => Date.parse(endDate)));
  const shiftMs = Math.floor((now.getTime() - lastEndMs) / MS_PER_WEEK) * MS_PER_WEEK;
  const shiftTime = (time: string): string => new Date(Date.parse(time) + shiftMs).toISOString();
  return {
    profile: watchFixture.profile as Partial<Profile>,
    healthRecords: records.map((record) => ({
      ...record,
      startDate: shiftTime(record.startDate),
      endDate: shiftTime(record.endDate),
      heartRateSamples: record.heartRateSamples.map(({ time, bpm }) => ({
        time: shiftTime(time),
        bpm,
      })),
    })),
  };
}

export const SCENARIOS = {
  empty: () => ({}),
  'four-weeks': createFourWeeks,
  'six-months': createSixMonths,
  'watch-records': createWatchRecords,
  /** The newest 100 workouts of 'large', so that Home displays the same rows in both. */
  small: (now) => ({ workouts: createWorkoutHistory(now, 100, LARGE_WORKOUTS_PER_DAY) }),
  large: (now) => ({
    workouts: createWorkoutHistory(now, LARGE_WORKOUT_COUNT, LARGE_WORKOUTS_PER_DAY),
  }),
} satisfies Record<string, (now: Date) => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
