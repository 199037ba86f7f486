import type { HeartRateSummary } from '@/domain/scoring/heartRate';
import { scoreWorkout, type Workout } from '@/domain/workout/workout';

import type { ImportedWorkout } from './healthRecord';

export interface MergeOptions {
  /** Recalculates the zone minutes of an unchanged heart-rate series. */
  isHeartRateCorrection: boolean;
  /** The source has since rewritten the incoming record under another id. */
  isSuperseded: boolean;
}

function shouldReplaceHeartRate(
  stored: HeartRateSummary,
  incoming: HeartRateSummary,
  { isHeartRateCorrection, isSuperseded }: MergeOptions,
): boolean {
  if (incoming.hrSampleCount !== stored.hrSampleCount) {
    return incoming.hrSampleCount > stored.hrSampleCount;
  }
  // Samples are not stored, so count, average and peak identify a series.
  const isSameSeries = incoming.avgHr === stored.avgHr && incoming.peakHr === stored.peakHr;
  return isSameSeries ? isHeartRateCorrection : !isSuperseded;
}

function selectSourceValues(stored: Workout, incoming: ImportedWorkout): Partial<Workout> {
  const { energyKcal, activeEnergyKcal } = incoming.energyKcal === null ? stored : incoming;
  // The stored offset is kept, so that a repeated read in another time zone moves nothing.
  const isSameInstant = Date.parse(incoming.start) === Date.parse(stored.start);
  return {
    externalId: incoming.externalId,
    start: isSameInstant ? stored.start : incoming.start,
    // Elapsed time is only an upper bound, so it must not undo a correction for pauses.
    durationMin:
      stored.hasActiveDuration && !incoming.hasActiveDuration
        ? Math.min(stored.durationMin, incoming.durationMin)
        : incoming.durationMin,
    hasActiveDuration: stored.hasActiveDuration || incoming.hasActiveDuration,
    energyKcal,
    activeEnergyKcal,
  };
}

/**
 * Returns `stored` with the newer measurements of `incoming`, except absent or sparser ones. The
 * activity type, override, weight and `hidden` are kept.
 */
export function mergeWorkout(
  stored: Workout,
  incoming: ImportedWorkout,
  options: MergeOptions,
): Workout {
  const heartRate = shouldReplaceHeartRate(stored, incoming, options) ? incoming : stored;
  const { avgHr, peakHr, hrSampleCount, z4Min, z5Min, isVigorous } = heartRate;
  return scoreWorkout({
    ...stored,
    ...(!options.isSuperseded && selectSourceValues(stored, incoming)),
    avgHr,
    peakHr,
    hrSampleCount,
    z4Min,
    z5Min,
    isVigorous,
  });
}
