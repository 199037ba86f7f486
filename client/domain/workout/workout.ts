import { getLocalDate } from '@/domain/calendar/dates';
import {
  calculateMet,
  convertActiveEnergy,
  isHighIntensity,
  type MetInput,
  type MetResult,
} from '@/domain/scoring/met';

/** The values from which every other figure of a workout is derived. */
export interface WorkoutMeasurements {
  activityType: string;
  /** ISO timestamp with the UTC offset in force where the workout happened. */
  start: string;
  durationMin: number;
  /** Total energy. Derived from `activeEnergyKcal` when that is set. */
  energyKcal: number | null;
  activeEnergyKcal: number | null;
  avgHr: number | null;
  peakHr: number | null;
  metOverride: number | null;
  /** The weight at creation; edits reuse it. */
  weightKg: number;
  z4Min: number;
  z5Min: number;
  hrSampleCount: number;
}

/** The measurements that decide MET and MET-hours. */
export type CalculationInput = Pick<WorkoutMeasurements, keyof MetInput | 'activeEnergyKcal'>;

export interface WorkoutScore extends MetResult {
  highIntensity: boolean;
  /** The calendar date of `start`, which decides the week. */
  localDate: string;
}

export interface Workout extends WorkoutMeasurements, WorkoutScore {
  id: string;
  source: 'manual' | 'health';
  externalId: string | null;
  /** Bundle identifier or package name of the app that wrote the health record. */
  sourceId: string | null;
  sourceName: string | null;
  /** True when `durationMin` is a source's time without pauses, not the elapsed time. */
  hasActiveDuration: boolean;
  hidden: boolean;
  /** UTC ISO timestamps. */
  createdAt: string;
  updatedAt: string;
}

/** Returns total kilocalories. `activeEnergyKcal` takes precedence over `energyKcal`. */
export function getTotalEnergy(input: CalculationInput): number | null {
  return input.activeEnergyKcal === null
    ? input.energyKcal
    : convertActiveEnergy(input.activeEnergyKcal, input.weightKg, input.durationMin);
}

/** Returns `workout` with all derived fields recalculated. Every write path calls this. */
export function scoreWorkout<T extends WorkoutMeasurements>(workout: T): T & WorkoutScore {
  const energyKcal = getTotalEnergy(workout);
  const result = calculateMet({ ...workout, energyKcal });
  return {
    ...workout,
    ...result,
    energyKcal,
    highIntensity: isHighIntensity({ ...workout, met: result.met }),
    localDate: getLocalDate(workout.start),
  };
}
