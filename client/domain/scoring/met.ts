import { getActivity, OTHER_KEY } from '@/domain/activity/activities';
import { clampToRange, isInRange, MET_RANGE } from '@/domain/input/limits';

import { isAtLeast, roundUp } from './rounding';

export type MetMethod = 'table' | 'energy' | 'override';
export type EnergyKind = 'active' | 'total';

export interface MetInput {
  activityType: string;
  durationMin: number;
  /** Total energy, resting energy included. */
  energyKcal: number | null;
  weightKg: number | null;
  metOverride: number | null;
  /** Skips the energy method. */
  isEnergyIgnored?: boolean;
}

export interface MetResult {
  met: number;
  metMethod: MetMethod;
  metHours: number;
}

export type EnergyWarning = 'clamped-low' | 'clamped-high' | 'unlikely-low' | 'unlikely-high';

export const MINUTES_PER_HOUR = 60;
/** Sitting still: 1 kcal per kg per hour. */
export const RESTING_MET = 1;
export const HIGH_INTENSITY_MET = 6;
export const HIGH_INTENSITY_ZONE_MINUTES = 10;
const UNLIKELY_MET_FACTOR = 2;

export function calculateMetHours(met: number, durationMin: number): number {
  return (met * durationMin) / MINUTES_PER_HOUR;
}

/** Returns the whole minutes at `met` that earn at least `metHours`. */
export function calculateRequiredMinutes(metHours: number, met: number): number {
  return roundUp((metHours * MINUTES_PER_HOUR) / met);
}

function calculateRestingEnergy(weightKg: number, durationMin: number): number {
  return weightKg * calculateMetHours(RESTING_MET, durationMin);
}

/** Converts active energy to total energy by adding the resting energy of `durationMin`. */
export function convertActiveEnergy(
  activeKcal: number,
  weightKg: number,
  durationMin: number,
): number {
  return activeKcal + calculateRestingEnergy(weightKg, durationMin);
}

/** Returns the energy method's MET before clamping, or null without both energy and weight. */
export function calculateUnclampedMet({
  energyKcal,
  weightKg,
  durationMin,
}: MetInput): number | null {
  if (energyKcal === null || weightKg === null) return null;
  return energyKcal / calculateRestingEnergy(weightKg, durationMin);
}

function selectMet(input: MetInput): Omit<MetResult, 'metHours'> {
  if (input.metOverride !== null) return { met: input.metOverride, metMethod: 'override' };
  const energyMet = input.isEnergyIgnored ? null : calculateUnclampedMet(input);
  if (energyMet !== null) return { met: clampToRange(energyMet, MET_RANGE), metMethod: 'energy' };
  return { met: getActivity(input.activityType).met, metMethod: 'table' };
}

/** Selects the MET (override, then energy, then table). `metHours` is unrounded. */
export function calculateMet(input: MetInput): MetResult {
  const { met, metMethod } = selectMet(input);
  return { met, metMethod, metHours: calculateMetHours(met, input.durationMin) };
}

/** Reports an energy-method result that is clamped, or over twice or under half the table value. */
export function getEnergyWarning(input: MetInput): EnergyWarning | null {
  const met = selectMet(input).metMethod === 'energy' ? calculateUnclampedMet(input) : null;
  if (met === null) return null;
  if (!isInRange(met, MET_RANGE)) return met < MET_RANGE.min ? 'clamped-low' : 'clamped-high';
  const tableMet = getActivity(input.activityType).met;
  const likelyRange = { min: tableMet / UNLIKELY_MET_FACTOR, max: tableMet * UNLIKELY_MET_FACTOR };
  if (input.activityType === OTHER_KEY || isInRange(met, likelyRange)) return null;
  return met < tableMet ? 'unlikely-low' : 'unlikely-high';
}

interface IntensityInput {
  met: number;
  z4Min: number;
  z5Min: number;
}

export function isHighIntensityMet(met: number): boolean {
  return isAtLeast(met, HIGH_INTENSITY_MET);
}

/** Returns the first criterion that makes the session high-intensity, or null. */
export function getHighIntensityReason({
  met,
  z4Min,
  z5Min,
}: IntensityInput): 'met' | 'heart-rate' | null {
  if (isHighIntensityMet(met)) return 'met';
  return isAtLeast(z4Min + z5Min, HIGH_INTENSITY_ZONE_MINUTES) ? 'heart-rate' : null;
}

export function isHighIntensity(input: IntensityInput): boolean {
  return getHighIntensityReason(input) !== null;
}
