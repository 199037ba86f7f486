import { getLocalDate } from '@/domain/calendar/dates';
import { getEnergyFault } from '@/domain/scoring/energyFault';
import {
  calculateMet,
  convertActiveEnergy,
  isHighIntensity,
  type MetInput,
  type MetResult,
} from '@/domain/scoring/met';
import { getRecordFault, type RecordFault } from '@/domain/scoring/recordFault';

export type EnergyChoice = 'use' | 'ignore';

/**
 * 'prefer' counts an import instead of its duplicates, and 'include' in addition to them. Both
 * override a `RecordFault`. 'exclude' never counts it.
 */
export type CountChoice = 'prefer' | 'include' | 'exclude';

/** The values from which every other figure of a workout is derived. */
export interface WorkoutMeasurements {
  source: 'manual' | 'health';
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
  /** Decided from `avgHr` by the heart-rate profile at import. False for a manual workout. */
  isVigorous: boolean;
  /** The record's end lay in the future when it was first stored. */
  hasFutureEnd: boolean;
  isDeletedAtSource: boolean;
  /** The user's choice. Null ignores the energy only when it has an `EnergyFault`. */
  energyChoice: EnergyChoice | null;
}

/** The measurements that decide MET and MET-hours. */
export type CalculationInput = MetInput &
  Pick<
    WorkoutMeasurements,
    'weightKg' | 'activeEnergyKcal' | 'source' | 'isVigorous' | 'energyChoice'
  >;

export interface WorkoutScore extends MetResult {
  isEnergyIgnored: boolean;
  recordFault: RecordFault | null;
  highIntensity: boolean;
  /** The calendar date of `start`, which decides the week. */
  localDate: string;
}

export interface Workout extends WorkoutMeasurements, WorkoutScore {
  id: string;
  externalId: string | null;
  /** Bundle identifier or package name of the app that wrote the health record. */
  sourceId: string | null;
  sourceName: string | null;
  /** True when `durationMin` is a source's time without pauses, not the elapsed time. */
  hasActiveDuration: boolean;
  /** The source's own activity key. Null for a manual workout and in rows of format version 1. */
  sourceActivityType: string | null;
  countChoice: CountChoice | null;
  hidden: boolean;
  /** Identifies the profile entry that supplied `weightKg`. Null when that entry is unknown. */
  weightEnteredAt: string | null;
  /** UTC ISO timestamps. */
  createdAt: string;
  updatedAt: string;
  /** The user's last change. An import never sets it. */
  userEditedAt: string | null;
}

/** The state of a workout that neither the user nor its source has changed. */
export const INITIAL_WORKOUT_STATE = {
  metOverride: null,
  energyChoice: null,
  countChoice: null,
  hasFutureEnd: false,
  isDeletedAtSource: false,
  hidden: false,
  userEditedAt: null,
} satisfies Partial<Workout>;

/** Returns total kilocalories. `activeEnergyKcal` takes precedence over `energyKcal`. */
export function getTotalEnergy(input: CalculationInput): number | null {
  return input.activeEnergyKcal === null
    ? input.energyKcal
    : convertActiveEnergy(input.activeEnergyKcal, input.weightKg, input.durationMin);
}

function shouldIgnoreEnergy(workout: WorkoutMeasurements): boolean {
  if (workout.energyKcal === null) return false;
  return workout.energyChoice
    ? workout.energyChoice === 'ignore'
    : getEnergyFault(workout) !== null;
}

/** Returns `workout` with all derived fields recalculated. Every write path calls this. */
export function scoreWorkout<T extends WorkoutMeasurements>(workout: T): T & WorkoutScore {
  const measurements = { ...workout, energyKcal: getTotalEnergy(workout) };
  const input = { ...measurements, isEnergyIgnored: shouldIgnoreEnergy(measurements) };
  const scored = { ...input, ...calculateMet(input) };
  return {
    ...scored,
    recordFault: getRecordFault(scored),
    highIntensity: isHighIntensity(scored),
    localDate: getLocalDate(workout.start),
  };
}
