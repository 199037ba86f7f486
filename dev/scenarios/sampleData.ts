import {
  addCalendarDays,
  formatDeviceStart,
  getDeviceDate,
  isFutureStart,
  MS_PER_MINUTE,
} from '@/domain/calendar/dates';
import type { HealthRecord } from '@/domain/import/healthRecord';
import type { Profile } from '@/domain/profile/profile';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';
import { createBlankWorkout } from '@/domain/workout/workoutEvaluation';

export const SAMPLE_PROFILE: Profile = {
  weightKg: 70,
  weightUnit: 'kg',
  weightEnteredAt: '2016-01-01T00:00:00.000Z',
  birthYear: 1960,
  restingHr: 60,
  restingHrSource: 'entered',
  maxHr: 170,
  maxHrSource: 'entered',
  weekStart: 1,
  disclaimerAcceptedAt: '2016-01-01T00:00:00.000Z',
  onboarded: true,
  trackingStartDate: '2016-01-01',
};

const WORKOUT_CYCLE: [activityType: string, durationMin: number][] = [
  ['walking', 30],
  ['cycling', 45],
  ['yoga', 20],
  ['brisk_walk', 40],
  ['walking', 25],
  ['swimming', 30],
  ['gardening', 35],
  ['walking', 45],
  ['strength', 20],
  ['dog_walk', 15],
  ['brisk_walk', 20],
];

export type WorkoutFields = Pick<Workout, 'start'> & Partial<Workout>;

/** Returns a scored manual 30-minute walk, with `fields` overriding the defaults. */
export function createSampleWorkout(fields: WorkoutFields): Workout {
  const base = createBlankWorkout(crypto.randomUUID(), SAMPLE_PROFILE, new Date(fields.start));
  return scoreWorkout({ ...base, ...fields });
}

/** Returns `workoutCount` workouts that start before `now`, newest first. `workoutsPerDay` is at most 3. */
export function createWorkoutHistory(
  now: Date,
  workoutCount: number,
  workoutsPerDay: number,
): Workout[] {
  const today = getDeviceDate(now);
  const workouts: Workout[] = [];
  for (let index = 0; workouts.length < workoutCount; index++) {
    const date = addCalendarDays(today, -Math.floor(index / workoutsPerDay));
    const start = formatDeviceStart(new Date(`${date}T${['17:05', '12:30', '07:40'][index % 3]}`));
    const [activityType, durationMin] = WORKOUT_CYCLE[index % WORKOUT_CYCLE.length]!;
    if (!isFutureStart(start, now))
      workouts.push(createSampleWorkout({ start, activityType, durationMin }));
  }
  return workouts;
}

interface RecordFields extends Partial<HealthRecord> {
  endTime: string;
  durationMin: number;
  /** Adds one sample per minute at this constant rate, both ends included. */
  bpm?: number;
}

export function createSampleRecord({
  endTime,
  durationMin,
  bpm,
  ...fields
}: RecordFields): HealthRecord {
  const getTime = (minute: number): string =>
    new Date(Date.parse(endTime) + (minute - durationMin) * MS_PER_MINUTE).toISOString();
  return {
    uuid: crypto.randomUUID(),
    activityType: 'walking',
    startDate: getTime(0),
    endDate: getTime(durationMin),
    totalEnergyBurned: null,
    sourceId: 'example.watch',
    sourceName: 'Sample watch',
    heartRateSamples: bpm
      ? Array.from({ length: durationMin + 1 }, (_, minute) => ({ time: getTime(minute), bpm }))
      : [],
    ...fields,
  };
}
