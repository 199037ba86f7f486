import type { WorkoutMeasurements } from '@/domain/workout/workout';

import { calculateUnclampedMet, type MetResult } from './met';
import { isAbove, isBelow } from './rounding';

/** A reason to exclude an import that depends on no other workout. */
export type RecordFault = 'deleted-at-source' | 'long-recording' | 'future-end';

/** A recording scored from energy is too long when it exceeds `minutes` below `met`. */
export const LOW_ENERGY_RECORDING_LIMITS = [
  { minutes: 180, met: 1.5 },
  { minutes: 360, met: 2.5 },
] as const;

/** A recording scored from the table is too long when it exceeds either value. */
export const TABLE_RECORDING_LIMITS = { minutes: 360, metHours: 35 } as const;

type ScoredMeasurements = WorkoutMeasurements & MetResult;

function isLongRecording(workout: ScoredMeasurements): boolean {
  const { metMethod, durationMin, metHours } = workout;
  if (metMethod === 'override' || workout.isVigorous) return false;
  const energyMet = metMethod === 'energy' ? calculateUnclampedMet(workout) : null;
  return energyMet === null
    ? isAbove(durationMin, TABLE_RECORDING_LIMITS.minutes) ||
        isAbove(metHours, TABLE_RECORDING_LIMITS.metHours)
    : LOW_ENERGY_RECORDING_LIMITS.some(
        ({ minutes, met }) => isAbove(durationMin, minutes) && isBelow(energyMet, met),
      );
}

/** Returns the first fault that applies. A manual workout has none. */
export function getRecordFault(workout: ScoredMeasurements): RecordFault | null {
  if (workout.source === 'manual') return null;
  if (workout.isDeletedAtSource) return 'deleted-at-source';
  if (isLongRecording(workout)) return 'long-recording';
  return workout.hasFutureEnd ? 'future-end' : null;
}
